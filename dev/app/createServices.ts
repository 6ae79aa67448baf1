import { createServices as createRealServices } from '../../mobile/src/services/createServices';
import type {
  Services,
  ServicesFactory,
} from '../../mobile/src/services/Services';
import { fixedApi } from './fixedApi';
import { localPayments } from './localPayments';
import { localPush } from './localPush';

type StandIn = (...needs: Parameters<ServicesFactory>) => Partial<Services>;

/** By the names that ARENGO_STAND_INS takes. */
const STAND_INS: Record<string, StandIn> = {
  api: () => fixedApi(),
  'api-401': () => fixedApi('401'),
  'api-409': () => fixedApi('409'),
  'api-429': () => fixedApi('429'),
  'api-timeout': () => fixedApi('timeout'),
  'payments-succeed': () => ({ payments: localPayments('succeeded') }),
  'payments-decline': () => ({ payments: localPayments('failed') }),
  'payments-pending': () => ({ payments: localPayments('created') }),
  push: (call) => ({ push: localPush(call, 'granted') }),
  'push-ask': (call) => ({ push: localPush(call, 'askable') }),
  'push-denied': (call) => ({ push: localPush(call, 'denied') }),
};

function standInNamed(name: string): StandIn {
  const standIn = STAND_INS[name.trim()];
  if (standIn) return standIn;
  throw new Error(
    `ARENGO_STAND_INS takes ${Object.keys(STAND_INS).join(', ')}, and not "${name}".`,
  );
}

export const createServices: ServicesFactory = (call) => {
  const names: string = process.env.EXPO_PUBLIC_STAND_INS ?? '';
  return names
    .split(',')
    .reduce(
      (services, name) => ({ ...services, ...standInNamed(name)(call) }),
      createRealServices(call),
    );
};
