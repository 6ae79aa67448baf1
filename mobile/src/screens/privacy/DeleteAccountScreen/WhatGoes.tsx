import { spacedCardNumber } from '@arengo/contract/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useCard } from '../../../hooks/useCard';
import { useFormat } from '../../../hooks/useFormat';
import { useMyTickets } from '../../../hooks/useMyTickets';
import { useNow } from '../../../hooks/useNow';
import { mayCancel, paidCents } from '../../../utils/tickets';

/** Names the person's own card and tickets where it knows them, and is true without. */
export function WhatGoes(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { card } = useCard();
  const coming = useMyTickets().tickets.filter((ticket) =>
    mayCancel(ticket, now),
  );
  const refund = coming.reduce((sum, ticket) => sum + paidCents(ticket), 0);

  return (
    <ListGroup title={t('privacy.goes.title')}>
      <ListRow
        icon="person-outline"
        title={t('privacy.goes.profile')}
        detail={t('privacy.goes.profileDetail')}
      />
      <ListRow
        icon="card-outline"
        title={
          card
            ? t('privacy.goes.card', {
                number: spacedCardNumber(card.card_number),
              })
            : t('privacy.goes.anyCard')
        }
        detail={t('privacy.goes.cardDetail')}
      />
      <ListRow
        icon="ticket-outline"
        title={
          coming.length > 0
            ? t('privacy.goes.tickets', { count: coming.length })
            : t('privacy.goes.anyTickets')
        }
        detail={
          refund > 0
            ? t('privacy.goes.refund', { amount: format.money(refund) })
            : t('privacy.goes.ticketsDetail')
        }
      />
      <ListRow
        icon="documents-outline"
        title={t('privacy.goes.files')}
        detail={t('privacy.goes.filesDetail')}
      />
    </ListGroup>
  );
}
