import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components';
import type { CardState, HeldCard } from '../../../hooks/useCard';

interface Props extends Pick<CardState, 'paidYears' | 'yearsToBuy'> {
  card: HeldCard;
}

/** What comes next for this card. */
export function CardNote({ card, paidYears, yearsToBuy }: Props): ReactElement {
  const { t } = useTranslation();
  const year = card.year + 1;

  if (card.standing === 'revoked') {
    return (
      <Panel
        tone="bad"
        icon="close-circle-outline"
        title={t('membership.card.wasRevoked')}
        message={t('membership.card.askSupport')}
      />
    );
  }
  if (card.standing === 'expired') {
    return (
      <Panel
        tone="warn"
        icon="time-outline"
        title={t('membership.card.ended', { year: card.year })}
        message={t('membership.card.keepsNumber')}
      />
    );
  }
  if (card.standing === 'coming') {
    return (
      <Panel
        icon="calendar-outline"
        title={t('membership.card.starts')}
        message={t('membership.card.joinSooner')}
      />
    );
  }
  if (paidYears.includes(year)) {
    return (
      <Panel
        tone="good"
        icon="checkmark-circle-outline"
        title={t('membership.card.renewed', { year })}
        message={t('membership.card.takesOver')}
      />
    );
  }
  return yearsToBuy.includes(year) ? (
    <Panel
      tone="info"
      icon="refresh-outline"
      title={t('membership.card.renewalOpen', { year })}
      message={t('membership.card.keepsNumber')}
    />
  ) : (
    <Panel
      icon="cloud-done-outline"
      title={t('membership.card.worksOffline')}
      message={t('membership.card.renewalOpens', { year })}
    />
  );
}
