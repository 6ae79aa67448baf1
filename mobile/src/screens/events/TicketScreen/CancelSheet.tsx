import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelTicketMutation } from '../../../api/tickets.api';
import { ConfirmSheet, Panel } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { paidCents } from '../../../utils/tickets';

interface Props {
  ticket: Ticket;
  onClose: () => void;
}

export function CancelSheet({ ticket, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [cancelTicket] = useCancelTicketMutation();
  const paid = paidCents(ticket);
  const money = paid ? 'refund' : 'unpaid';

  return (
    <ConfirmSheet
      visible
      danger
      write
      title={t('events.cancel.title')}
      message={t('events.cancel.message')}
      confirmLabel={t('events.cancel.confirm')}
      cancelLabel={t('events.cancel.keep')}
      onConfirm={() => cancelTicket({ params: { id: ticket.id } }).unwrap()}
      onClose={onClose}
    >
      {ticket.price_cents > 0 && (
        <Panel
          icon="cash-outline"
          title={t(`events.cancel.${money}.title`, {
            amount: format.money(paid),
          })}
          message={t(`events.cancel.${money}.message`)}
        />
      )}
    </ConfirmSheet>
  );
}
