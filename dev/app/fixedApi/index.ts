import type { Services } from '../../../mobile/src/services/Services';
import { localRealtime } from '../localRealtime';
import { accountAnswers } from './accountAnswers';
import { candidacyAnswers } from './candidacyAnswers';
import { communityAnswers } from './communityAnswers';
import { contentAnswers } from './contentAnswers';
import { fixedTransport, type Fault } from './fixedTransport';
import { ticketAnswers } from './ticketAnswers';

/** Runs the app with no server: fixed replies, sockets in memory and payments that succeed. */
export function fixedApi(
  fault?: Fault,
): Pick<Services, 'http' | 'realtime' | 'payments'> {
  const tickets = ticketAnswers();
  const realtime = localRealtime();
  return {
    http: fixedTransport(
      [
        ...accountAnswers(),
        ...candidacyAnswers(),
        ...contentAnswers,
        ...tickets.answers,
        ...communityAnswers(realtime),
      ],
      fault,
    ),
    realtime,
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
