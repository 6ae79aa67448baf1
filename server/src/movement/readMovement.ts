import type { EditedMovement } from '@arengo/contract/movement';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import { movement } from './tables';

export const NEW_INSTALL = {
  name: 'Arengo',
  contact_email: null,
  contact_phone: null,
  address: null,
  privacy_notice: null,
  privacy_notice_version: 0,
  payment_instructions: null,
  version: 1,
};

const selectMovement = prepared((db) =>
  db.select().from(movement).prepare('movement'),
);

export async function readMovement({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<EditedMovement> {
  const [details = NEW_INSTALL] = await selectMovement(db).execute();
  return {
    ...details,
    time_zone: settings.TIME_ZONE,
    takes_online_payments: settings.PAYMENT_GATEWAY_URL !== undefined,
    takes_certificates: settings.CANDIDACY_CERTIFICATE,
    payment_retention_years: settings.PAYMENT_RETENTION_YEARS,
  };
}
