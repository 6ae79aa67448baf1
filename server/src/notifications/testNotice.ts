import { topicSchema } from '@arengo/contract/accounts';
import type { Localized } from '@arengo/contract/core';
import {
  notificationProblems,
  sendTestNotice,
} from '@arengo/contract/notifications';
import { MINUTE, after } from '@arengo/contract/time';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { route } from '../platform/http/route';
import { spend } from '../platform/rateLimit';
import { Refusal, found } from '../platform/refusal';
import { readStatus } from './inbox/status';
import { defineNotice, type Wording } from './kinds';
import { notify } from './notify';

const TESTS = { name: 'test notices', allowed: 5, perMs: 10 * MINUTE };

const WORDING: Localized<Wording> = {
  en: {
    title: 'Notifications are working',
    body: 'This is the test you asked for.',
  },
  it: {
    title: 'Le notifiche funzionano',
    body: 'Questa è la prova che hai richiesto.',
  },
};

const testNotice = defineNotice({
  name: 'test',
  topic: 'events',
  compose: async ({ clock }, batch) =>
    batch.map(({ language }) => ({
      ...WORDING[language],
      quietHours: 'ignore',
      staleAt: after(clock.now(), 10 * MINUTE),
    })),
});

export const sendTestNoticeRoute = route(
  sendTestNotice,
  async (context, { caller, newId }) => {
    const { notif_prefs } = found(
      await context.db.select().from(users).where(eq(users.id, caller.id)),
    );
    // It takes the road of any other notice, and so needs a topic that is on.
    const topic = topicSchema.options.find((name) => notif_prefs[name]);
    if (!topic) throw new Refusal(notificationProblems.all_topics_off);
    await spend(context, TESTS, caller.id);
    await notify(
      context,
      { ...testNotice, topic },
      { userId: caller.id, subjectId: newId() },
    );
    return readStatus(context, caller);
  },
);
