import type { ListedCandidacy } from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Text } from '../../components';
import { spacing } from '../../constants';
import { CandidacyBadge } from './CandidacyBadge';

interface Props {
  candidacy: ListedCandidacy;
  /** As the heading of a screen, not of a card. */
  large?: boolean;
}

export function CandidacyHeadline({
  candidacy: { election_type, constituency, status },
  large,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.above}>
        <Eyebrow>
          {election_type
            ? t(`candidacies.elections.${election_type}`)
            : t('candidacies.noElection')}
        </Eyebrow>
        <CandidacyBadge status={status} />
      </View>
      <Text
        role={large ? 'heading' : undefined}
        variant={large ? 'title' : 'subheading'}
        color={constituency ? 'primary' : 'muted'}
      >
        {constituency || t('candidacies.untitled')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  above: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: 2,
  },
});
