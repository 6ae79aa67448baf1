import { eventProblems } from '@arengo/contract/events';
import { paymentProblems } from '@arengo/contract/payments';
import { Refusal, invalidField } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import type { EventRow } from './tables';

export function checkTimes(
  event: Pick<EventRow, 'starts_at' | 'ends_at'>,
): void {
  if (event.ends_at <= event.starts_at) {
    throw invalidField('ends_at', {
      en: 'The end must come after the start.',
      it: 'La fine deve venire dopo l’inizio.',
    });
  }
}

export function checkPrice(settings: Settings, priceCents: number): void {
  if (priceCents > 0 && !settings.PAYMENT_GATEWAY_URL) {
    throw new Refusal(paymentProblems.online_payments_off, {
      fields: {
        price_cents: {
          en: 'Events must be free until a payment gateway is set up.',
          it: 'Finché non è configurato un servizio di pagamento, gli eventi devono essere gratuiti.',
        },
      },
    });
  }
}

export function checkNotCancelled(event: EventRow): void {
  if (event.status === 'cancelled')
    throw new Refusal(eventProblems.event_cancelled);
}
