import { httpClient } from '../api/client';
import { socketClient } from '../api/socketClient';
import { hostedCheckout } from './hostedCheckout';
import type { ServicesFactory } from './Services';
import { systemPush } from './systemPush';

export const createServices: ServicesFactory = (call) => ({
  http: httpClient,
  payments: hostedCheckout(call),
  push: systemPush(),
  realtime: socketClient,
});
