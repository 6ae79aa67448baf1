import { httpClient } from '../api/client';
import { socketClient } from '../api/socketClient';
import type { ServicesFactory } from './Services';

export const createServices: ServicesFactory = () => ({
  http: httpClient,
  realtime: socketClient,
});
