import type { CallApi } from '../api/callApi';
import type { HttpTransport } from './HttpTransport';
import type { PaymentService } from './PaymentService';
import type { PushService } from './PushService';
import type { RealtimeService } from './RealtimeService';

/** Everything through which the app reaches the outside. */
export interface Services {
  http: HttpTransport;
  payments: PaymentService;
  push: PushService;
  realtime: RealtimeService;
}

/** `call` reaches the API as the signed-in person, once the services are built. */
export type ServicesFactory = (call: CallApi) => Services;
