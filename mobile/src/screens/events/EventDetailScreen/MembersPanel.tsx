import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components';
import type { CardState } from '../../../hooks/useCard';

export function MembersPanel({
  membership: { card, query },
}: {
  membership: CardState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel
      icon="card-outline"
      title={t('events.members.title')}
      message={
        card && card.standing !== 'pending_payment'
          ? t(`events.members.${card.standing}`, { year: card.year })
          : t(`events.members.${query.currentData ? 'none' : 'unknown'}`)
      }
    />
  );
}
