import { DAY, after } from '@arengo/contract/time';
import { hashSecret } from '@arengo/server/accounts/hashing';
import type { UserRow } from '@arengo/server/accounts/tables';
import type { Context } from '@arengo/server/platform/context';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import { createPerson } from '../stack/createPerson';

export type DemoPeople = Record<keyof typeof TEST_LOGINS, UserRow> & {
  /** Invented people with no password, to fill halls and lists. */
  crowd: UserRow[];
};

const FIRST_NAMES =
  'Niccolò Chiara Davide Francesca Matteo Ilaria Youssef Beatrice Tommaso Noemi Stefano Irina Pietro'.split(
    ' ',
  );
const LAST_NAMES = [
  'D’Alò',
  'Esposito',
  'Marchetti',
  'De Santis',
  'Greco',
  'Bianchi',
  'El Amrani',
  'Serra',
  'Fontana',
  'Popescu',
  'Caruso',
];
const CROWD_SIZE = 140;

export async function seedPeople(context: Context): Promise<DemoPeople> {
  const daysAgo = (days: number): Date =>
    after(context.clock.now(), -days * DAY);
  const crowd: UserRow[] = [];
  for (let index = 0; index < CROWD_SIZE; index += 1) {
    crowd.push(
      await createPerson(context, {
        username: `citizen_${index + 1}`,
        first_name: FIRST_NAMES[index % FIRST_NAMES.length],
        last_name: LAST_NAMES[index % LAST_NAMES.length],
        language: 'it',
        created_at: daysAgo(3 * (CROWD_SIZE - index)),
      }),
    );
  }

  const password_hash = await hashSecret(TEST_PASSWORD);
  const logins = [];
  for (const [username, login] of Object.entries(TEST_LOGINS)) {
    logins.push([
      username,
      await createPerson(context, {
        ...login,
        username,
        password_hash,
        created_at: daysAgo(90),
      }),
    ]);
  }
  return { ...Object.fromEntries(logins), crowd };
}
