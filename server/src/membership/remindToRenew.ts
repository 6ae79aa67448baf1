import type { Localized } from '@arengo/contract/core';
import { firstDayOf, renewalOpensOn } from '@arengo/contract/membership';
import { MINUTE, instantOf } from '@arengo/contract/time';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import {
  defineNotice,
  type Addressed,
  type Wording,
} from '../notifications/kinds';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/sweeps';
import { currentYear, isMember } from './isMember';
import { memberships, renewalRounds } from './tables';

const TIME_OF_DAY = '09:00';

interface Reminder {
  round: 'opening' | 'last';
}

const WORDING: Localized<(year: number) => Record<Reminder['round'], Wording>> =
  {
    en: (year) => ({
      opening: {
        title: `Renewal for ${year} is open`,
        body: 'Your card runs until 31 December. Renew it now and keep your number.',
      },
      last: {
        title: 'Your card expires on 31 December',
        body: `Renew for ${year} to stay a member without a break.`,
      },
    }),
    it: (year) => ({
      opening: {
        title: `È aperto il rinnovo per il ${year}`,
        body: 'La tua tessera vale fino al 31 dicembre. Rinnovala ora: il numero resta lo stesso.',
      },
      last: {
        title: 'La tua tessera scade il 31 dicembre',
        body: `Rinnova per il ${year} e la tua iscrizione continua senza interruzioni.`,
      },
    }),
  };

function notRenewed(year: number): SQL | undefined {
  return and(
    eq(memberships.year, year),
    eq(memberships.status, 'active'),
    not(isMember(memberships.user_id, year + 1)),
  );
}

async function stillTrue(
  context: Context,
  batch: Addressed<Reminder>[],
): Promise<boolean[]> {
  const ids = batch.map(({ subjectId }) => subjectId);
  const rows = await context.db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(inArray(memberships.id, ids), notRenewed(currentYear(context))));
  const waiting = new Set(rows.map(({ id }) => id));
  return ids.map((id) => waiting.has(id));
}

const renewalReminder = defineNotice<Reminder>({
  name: 'renewal_reminder',
  topic: 'news',
  stillTrue,
  async compose(context, batch) {
    const year = currentYear(context) + 1;
    const isWanted = await stillTrue(context, batch);
    const staleAt = instantOf(firstDayOf(year), context.settings.TIME_ZONE);
    return batch.map(({ language, details }, index) =>
      isWanted[index]
        ? { ...WORDING[language](year)[details.round], staleAt }
        : undefined,
    );
  },
});

/** After a long stop only the latest round goes out, so nobody gets two at once. */
export const remindToRenew: Sweep = {
  name: 'remind to renew',
  everyMs: MINUTE,
  async run(context) {
    const { clock, settings } = context;
    const year = currentYear(context);
    const due = [
      { round: 'last' as const, day: `${year}-12-15` },
      { round: 'opening' as const, day: renewalOpensOn(year + 1) },
    ].find(
      ({ day }) =>
        instantOf(`${day}T${TIME_OF_DAY}`, settings.TIME_ZONE) <= clock.now(),
    );
    if (!due) return 0;

    return context.db.transaction(async (db) => {
      const claimed = await db
        .insert(renewalRounds)
        .values({ day: due.day })
        .onConflictDoNothing()
        .returning();
      if (claimed.length === 0) return 0;
      await notify({ ...context, db }, renewalReminder, {
        from: sql`${memberships} where ${notRenewed(year)}`,
        userId: memberships.user_id,
        subjectId: memberships.id,
        key: due.day,
        details: { round: due.round },
      });
      return claimed.length;
    });
  },
};
