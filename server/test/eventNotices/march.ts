import { book, publishEvent } from '@arengo/test/events';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeEach } from 'vitest';

/** That day and hour of March 2031 in Rome, before summer time. */
export const march = (day: number, time: string) =>
  `2031-03-${String(day).padStart(2, '0')}T${time}:00+01:00`;

/** Each test starts on Monday the 3rd at 10:00, with people and events of its own. */
export function marchStack() {
  const now = march(3, '10:00');
  const stack = stackForSuite({ now });
  beforeEach(() => {
    stack.standIns.push.reset();
    stack.standIns.mail.refuseWith = undefined;
    stack.clock.moveTo(new Date(now));
  });

  async function listener(preferences = {}) {
    const person = await stack.person();
    const prefer = (fields) => ok(person.patch('/me', fields));
    await prefer(preferences);
    return {
      ...person,
      ...(await phoneOf(stack, person)),
      prefer,
      mails: () => stack.mailTo(person.user.email),
    };
  }

  return {
    stack,
    listener,
    /** On Thursday the 13th at 18:00, unless `fields` say otherwise. */
    publish: (fields = {}) =>
      publishEvent(stack, { starts_at: march(13, '18:00'), ...fields }),
    async holder(event, preferences = {}) {
      const person = await listener(preferences);
      const ticket = await book(person, event);
      await stack.catchUp();
      return {
        ...person,
        ticket,
        cancel: () => ok(person.post(`/tickets/${ticket.id}/cancel`)),
      };
    },
  };
}

export const TOPIC_OFF = { notif_prefs: { events: false } };
export const TOPIC_ON = { notif_prefs: { events: true } };

export const bodies = (notices) => notices.map(({ body }) => body);
export const kinds = (notices) =>
  notices.map((notice) => notice.kind ?? notice.data.kind);
