import type { Ticket } from '@arengo/contract/tickets';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { awaitsRefund } from '../../utils/tickets';

interface Props extends ComponentProps<typeof Text> {
  ticket: Ticket;
}

export function RefundNote({ ticket, ...look }: Props): ReactElement | null {
  const { t } = useTranslation();
  const amount = useFormat().money(ticket.price_cents);
  const isRefunded = ticket.status === 'refunded';
  if (!isRefunded && !awaitsRefund(ticket)) return null;
  return (
    <Text {...look}>
      {t(`events.ticket.refund.${isRefunded ? 'done' : 'due'}`, { amount })}
    </Text>
  );
}
