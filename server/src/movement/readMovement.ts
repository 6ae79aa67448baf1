import type { Movement } from '@arengo/contract/movement';
import type { Context } from '../platform/context';
import { movement } from './tables';

const NEW_INSTALL = {
  name: 'Arengo',
  contact_email: null,
  contact_phone: null,
  address: null,
  privacy_notice: null,
  privacy_notice_version: 0,
  payment_instructions: null,
};

export async function readMovement({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<Movement> {
  const [details = NEW_INSTALL] = await db.select().from(movement);
  return {
    ...details,
    time_zone: settings.TIME_ZONE,
    takes_online_payments: settings.PAYMENT_GATEWAY_URL !== undefined,
  };
}
