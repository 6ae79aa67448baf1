import { MINUTE } from '@arengo/contract/time';
import { twoHoursFrom } from '@arengo/test/events';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { march, marchStack } from './march';
import { Model } from './model';

const { stack, publish, listener } = marchStack();

const HEADCOUNT = 3;
const SEATS = 2;
const DAY = 24 * 60;
const dateOf = (minute: number) =>
  new Date(Date.parse(march(1, '00:00')) + minute * MINUTE);

const who = fc.nat(HEADCOUNT - 1);
const reminders = fc.subarray([
  'week_before',
  'evening_before',
  'two_hours',
  'half_hour',
]);
const weighted = (weight: number, act: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ act: fc.constant(act), who, ...fields }),
});
const step = fc.oneof(
  weighted(24, 'book'),
  weighted(8, 'cancelTicket'),
  weighted(10, 'askForSeat'),
  weighted(14, 'relocate', { venue: fc.constantFrom('A', 'B', 'C') }),
  weighted(12, 'reschedule', {
    inMinutes: fc.constantFrom(31, 121, 181, 900, 1441, 3000, 10_081),
  }),
  weighted(6, 'undoEdit'),
  weighted(6, 'write'),
  weighted(1, 'cancelEvent'),
  weighted(10, 'prefer', {
    topicOn: fc.constantFrom(true, true, false),
    quietHours: fc.boolean(),
    usual: reminders,
  }),
  weighted(6, 'chooseReminders', { reminders: fc.option(reminders) }),
  weighted(36, 'wait', {
    minutes: fc.constantFrom(1, 1, 2, 29, 61, 90, 359, 600, 1439),
  }),
);

/** Reads a notice back into the model's terms, from its words. */
function summarise({ kind, body, data }) {
  kind ??= data.kind;
  const minuteOf = (text: string) => {
    const [, hours, minutes] = /(\d\d):(\d\d)/.exec(text).map(Number);
    const day = Number(
      (/^\w+ (\d+) March/.exec(text) ?? /(\d+) March/.exec(body))[1],
    );
    return (day - 1) * DAY + hours * 60 + minutes;
  };
  if (kind === 'event_reminder')
    return `${kind} ${minuteOf(body)} ${/(\w), Torino/.exec(body)[1]}`;
  return [
    kind,
    data.was_time && `${minuteOf(data.was_time)}>${minuteOf(data.now_time)}`,
    data.was_place && `${data.was_place[0]}>${data.now_place[0]}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Left to chance, most of these two would fall to someone for whom they do nothing. */
function actorOf({ people }: Model, { act, who }) {
  const needsTicket = { cancelTicket: true, askForSeat: false }[act];
  const inTurn = people.map((_person, offset) => (who + offset) % HEADCOUNT);
  return (
    inTurn.find((index) => Boolean(people[index].ticket) === needsTicket) ?? who
  );
}

/** For each act, whether the model accepts it, and the same act as a request. */
function actsOn(model: Model, event, people) {
  const adminPath = `/admin/events/${event.id}`;
  const ticketPaths = [];
  let previousPlan = model.plan;

  function edit(changes) {
    const { start, venue } = { ...model.plan, ...changes };
    previousPlan = model.plan;
    return [
      model.edit(changes),
      event.editor.patch(adminPath, { venue, ...twoHoursFrom(dateOf(start)) }),
    ];
  }
  const withTicket = (act) => (step, person) =>
    person.ticket ? act(step, person) : [];

  return {
    book: ({ who }, person) => [
      model.book(person),
      people[who].post(`/events/${event.id}/tickets`).then((reply) => {
        ticketPaths[who] = `/tickets/${reply.body.id}`;
        return reply;
      }),
    ],
    cancelTicket: withTicket(({ who }, person) => [
      model.cancelTicket(person),
      people[who].post(`${ticketPaths[who]}/cancel`),
    ]),
    chooseReminders: withTicket(({ who, reminders }, person) => {
      person.ticket.reminders = reminders;
      return [
        true,
        people[who].put(`${ticketPaths[who]}/reminders`, { reminders }),
      ];
    }),
    askForSeat: ({ who }, person) => [
      model.askForSeat(person),
      people[who].put(`/events/${event.id}/seat-request`),
    ],
    prefer({ who, topicOn, quietHours, usual }, person) {
      Object.assign(person, { topicOn, quietHours, usual });
      return [
        true,
        people[who].patch('/me', {
          notif_prefs: { events: topicOn },
          quiet_hours: quietHours,
          usual_reminders: usual,
        }),
      ];
    },
    relocate: ({ venue }) => edit({ venue }),
    reschedule: ({ inMinutes }) => edit({ start: model.now + inMinutes }),
    undoEdit: () => (previousPlan.start > model.now ? edit(previousPlan) : []),
    write: () => [
      model.write(),
      event.editor.post(`${adminPath}/messages`, { body: 'Hello' }),
    ],
    cancelEvent: () => [
      model.cancelEvent(),
      event.editor.post(`${adminPath}/cancel`),
    ],
    wait({ minutes }) {
      model.now += minutes;
      return [];
    },
  };
}

test(
  'random histories send what a plain model of the rules sends',
  { timeout: 600_000 },
  async () => {
    const seen = new Set();
    // The clock stands still between jumps, so that no outcome depends on the machine's speed.
    const clock = vi.spyOn(stack.clock, 'now');

    async function play(startHour: number, inMinutes: number, steps) {
      const now = startHour * 60;
      const model = new Model(
        now,
        { start: now + inMinutes, venue: 'A' },
        SEATS,
        HEADCOUNT,
      );
      clock.mockImplementation(() => dateOf(model.now));
      const event = await publish({
        starts_at: dateOf(model.plan.start),
        venue: 'A',
        capacity: SEATS,
      });
      const people = await Promise.all(model.people.map(() => listener()));
      const acts = actsOn(model, event, people);

      for (const next of steps) {
        const who = actorOf(model, next);
        const [accepted, request] = acts[next.act](
          { ...next, who },
          model.people[who],
        );
        if (request) expect((await request).status).toBe(accepted ? 200 : 409);
        model.settle();
        await stack.server.catchUp();
      }

      for (const [index, { inbox, pushed }] of model.people.entries()) {
        const person = people[index];
        expect({
          inbox: (await person.inbox()).map(summarise).sort(),
          pushed: (await person.pushes()).map(summarise).sort(),
          mails: (await person.mails()).length,
        }).toEqual({
          inbox: inbox.toSorted(),
          pushed: pushed.toSorted(),
          mails: inbox.filter((notice) =>
            /booked|changed|cancelled/.test(notice),
          ).length,
        });
        for (const notice of inbox) seen.add(notice.split(' ')[0]);
      }
    }

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(9, 17, 21, 23),
        fc.constantFrom(200, 1500, 2 * DAY, 8 * DAY),
        fc.array(step, { minLength: 25, maxLength: 40 }),
        play,
      ),
      {
        seed: Number(process.env.MODEL_SEED ?? 2031),
        numRuns: Number(process.env.MODEL_RUNS ?? 30),
        unbiased: true,
        endOnFailure: true,
      },
    );
    expect([...seen].sort()).toEqual([
      'event_cancelled',
      'event_changed',
      'event_message',
      'event_reminder',
      'seat_available',
      'ticket_booked',
    ]);
  },
);
