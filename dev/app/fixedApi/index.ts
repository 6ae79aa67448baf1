import type { Services } from '../../../mobile/src/services/Services';
import { accountAnswers } from './accountAnswers';
import { contentAnswers } from './contentAnswers';
import { fixedTransport, type Fault } from './fixedTransport';
import { ticketAnswers } from './ticketAnswers';

/** Runs the app with no server: fixed replies, sockets that stay silent and payments that succeed. */
export function fixedApi(
  fault?: Fault,
): Pick<Services, 'http' | 'realtime' | 'payments'> {
  const tickets = ticketAnswers();
  return {
    http: fixedTransport(
      [...accountAnswers(), ...contentAnswers, ...tickets.answers],
      fault,
    ),
    realtime: { connect: () => () => {} },
    payments: {
      start: async (_purpose, refId) => ({
        paymentId: refId,
        status: 'pending',
      }),
      async status(paymentId) {
        tickets.markPaid(paymentId);
        return 'succeeded';
      },
    },
  };
}
