import { httpClient } from '../api/client';
import { socketClient } from '../api/socketClient';
import { hostedCheckout } from './hostedCheckout';
import type { ServicesFactory } from './Services';

export const createServices: ServicesFactory = (call) => ({
  http: httpClient,
  payments: hostedCheckout(call),
  realtime: socketClient,
});
