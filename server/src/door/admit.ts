import type { ScanMethod } from '@arengo/contract/door';
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database/connection';
import { prepared } from '../platform/database/prepared';
import { tickets } from '../tickets/tables';
import { nameOf } from './names';
import { isPresentedTicket, type Presented } from './presented';
import { scans } from './tables';

interface Admission {
  ticket_id: string;
  holder_name: string | null;
}

interface Statement {
  execute(values: Record<string, unknown>): Promise<Admission[]>;
}

const value = sql.placeholder<keyof Presented>;

function statementFor(method: ScanMethod): (db: Db) => Statement {
  return prepared((db) => {
    const presented = db.$with('presented', {}).as(sql`
      select id, event_id, status from ${tickets}
      where ${isPresentedTicket(method, value('key'), value('event_id'))}
      for no key update`);
    const recorded = db.$with('recorded', {}).as(sql`
      insert into ${scans} (id, event_id, ticket_id, method, fingerprint, result, scanned_at, scanned_by)
      select ${value('id')}, event_id, id, ${method}, ${value('fingerprint')}, 'admitted', ${value('scanned_at')}, ${value('scanned_by')}
      from presented
      where status = 'valid' and event_id = ${value('event_id')}
        and (select status from events where id = presented.event_id) = 'published'
      on conflict (id) do nothing
      returning ticket_id, scanned_at, scanned_by`);
    const admitted = db.$with('admitted', {
      ticket_id: sql<string>`ticket_id`.as('ticket_id'),
    }).as(sql`
      update ${tickets}
      set status = 'checked_in', checked_in_at = scanned_at, checked_in_by = scanned_by
      from recorded where id = ticket_id
      returning ticket_id, user_id`);
    return db
      .with(presented, recorded, admitted)
      .select({
        ticket_id: admitted.ticket_id,
        holder_name: nameOf(sql`admitted.user_id`),
      })
      .from(admitted)
      .prepare(`admit_by_${method}`);
  });
}

const STATEMENTS = {
  ticket: statementFor('ticket'),
  card: statementFor('card'),
  name: statementFor('name'),
};

/**
 * Checks a valid ticket in and records the scan, in one statement that waits
 * for that ticket alone. Does nothing for any other ticket, or a known scan.
 */
export async function admit(
  db: Db,
  scan: Presented,
): Promise<Admission | undefined> {
  const [admission] = await STATEMENTS[scan.method](db).execute({
    ...scan,
    scanned_at: scan.scanned_at.toISOString(),
  });
  return admission;
}
