import type { User } from '@arengo/contract/accounts';
import type { Page } from '@arengo/contract/core';
import { planReminders, type Ticket } from '@arengo/contract/tickets';
import {
  DAY,
  HOUR,
  MINUTE,
  after,
  createFormatter,
} from '@arengo/contract/time';
import { button, find } from './dom';
import type { Phone } from './phone';
import { ask, keepAsking } from './server';

const STEPS = {
  '+2 minutes': 2 * MINUTE,
  '+15 minutes': 15 * MINUTE,
  '+1 hour': HOUR,
  '+1 day': DAY,
  '+30 days': 30 * DAY,
};

async function serverNow(): Promise<Date> {
  return new Date((await fetch('/health')).headers.get('date') ?? '');
}

async function nextReminder(phone: Phone, timeZone: string): Promise<Date> {
  const token = phone.token();
  if (!token) throw new Error('Sign in on the member’s phone first.');
  const [holder, tickets, now] = await Promise.all([
    ask<User>('/me', { token }),
    ask<Page<Ticket>>('/me/tickets?limit=100', { token }),
    serverNow(),
  ]);
  const coming = tickets.items
    .flatMap((ticket) => planReminders(ticket, holder, timeZone))
    .filter(({ at }) => at > now);
  if (coming.length === 0)
    throw new Error(
      'No reminder lies ahead. Book an event on the member’s phone.',
    );
  return new Date(Math.min(...coming.map(({ at }) => at.getTime())));
}

export function showClock(phone: Phone, timeZone: string): void {
  const format = createFormatter('en', timeZone);
  const moveTo = (now: Date): Promise<unknown> =>
    ask('/dev/clock', { body: { now } });

  find('#jumps').append(
    ...Object.entries(STEPS).map(([label, step]) =>
      button(async () => moveTo(after(await serverNow(), step)), label),
    ),
    button(
      async () => moveTo(await nextReminder(phone, timeZone)),
      'Jump to the next reminder',
    ),
  );
  keepAsking(async () => {
    const now = await serverNow();
    find('#now').textContent =
      `${format.instant(now, 'weekday')} ${format.instant(now, 'fullTime')}`;
  });
}
