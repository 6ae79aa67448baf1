import { fullName } from '@arengo/contract/accounts';
import type { Candidacy } from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Text } from '../../../components';
import { styles } from './styles';

export function Applicant({
  applicant,
}: Pick<Candidacy, 'applicant'>): ReactElement {
  const { t } = useTranslation();
  const { city, is_member } = applicant;
  return (
    <View style={styles.applicant}>
      <Avatar name={fullName(applicant)} size={52} />
      <View style={styles.words}>
        <Text variant="subheading">{fullName(applicant)}</Text>
        <View style={styles.standing}>
          <Badge
            tone={is_member ? 'good' : 'warn'}
            label={t(
              `candidacies.review.${is_member ? 'member' : 'notMember'}`,
            )}
          />
          <Text variant="small" color="textSoft">
            {city}
          </Text>
        </View>
      </View>
    </View>
  );
}
