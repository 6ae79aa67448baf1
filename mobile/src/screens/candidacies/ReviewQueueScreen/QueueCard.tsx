import { fullName } from '@arengo/contract/accounts';
import type { ListedCandidacy } from '@arengo/contract/candidacies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { CandidacyHeadline } from '../CandidacyHeadline';
import { styles } from './styles';

export function QueueCard({
  candidacy,
}: {
  candidacy: ListedCandidacy;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, applicant, submitted_at } = candidacy;
  return (
    <Card onPress={() => navigation.navigate('Candidacy', { id })}>
      <CandidacyHeadline candidacy={candidacy} />
      <View style={styles.applicant}>
        <Avatar name={fullName(applicant)} />
        <View style={styles.words}>
          <Text variant="smallStrong">{fullName(applicant)}</Text>
          <Text variant="small" color="textSoft">
            {submitted_at &&
              t('candidacies.queue.submitted', {
                when: format.ago(submitted_at),
              })}
          </Text>
        </View>
      </View>
    </Card>
  );
}
