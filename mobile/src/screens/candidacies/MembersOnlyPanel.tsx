import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Panel } from '../../components';
import { useCard } from '../../hooks/useCard';

/** False until the card is known, so that a member is never asked to join. */
export function useLacksMembership(): boolean {
  const { isMember, query } = useCard();
  return query.currentData !== undefined && !isMember;
}

export function MembersOnlyPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { yearsToBuy } = useCard();
  return (
    <Panel
      icon="card-outline"
      title={t('candidacies.membersOnly.title')}
      message={t('candidacies.membersOnly.message')}
    >
      {yearsToBuy.length > 0 && (
        <Link
          variant="smallStrong"
          label={t('candidacies.membersOnly.action')}
          onPress={() => navigation.navigate('Membership')}
        />
      )}
    </Panel>
  );
}
