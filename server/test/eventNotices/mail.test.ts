import { MINUTE } from '@arengo/contract/time';
import { callOff, editEvent, twoHoursFrom } from '@arengo/test/events';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { march, marchStack } from './march';
import { readQrCode } from './readQrCode';

const { stack, publish, holder } = marchStack();

const attached = (mail, type: string) =>
  Buffer.from(
    mail.attachments.find((file) => file.content_type === type).base64,
    'base64',
  );

function readEntry(file: Buffer) {
  const calendar = ICAL.Component.fromString(file.toString());
  const entry = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  const { uid, sequence, summary, location, description, organizer } = entry;
  return {
    ...{ uid, sequence, summary, location, description, organizer },
    method: calendar.getFirstPropertyValue('method'),
    status: entry.component.getFirstPropertyValue('status'),
    start: entry.startDate.toJSDate(),
    end: entry.endDate.toJSDate(),
    attendees: entry.attendees.map((attendee) => attendee.getFirstValue()),
  };
}
const entriesOf = async (person) =>
  (await person.mails()).map((mail) =>
    readEntry(attached(mail, 'text/calendar')),
  );

test('booked, changed and cancelled carry one calendar entry, whose sequence rises', async () => {
  const event = await publish();
  const ada = await holder(event);
  await editEvent(event, twoHoursFrom(march(14, '10:00')));
  await stack.advance(2 * MINUTE);
  await callOff(event, 'Snow');

  expect((await ada.mails()).map(({ subject }) => subject)).toEqual([
    'You are booked: Town meeting',
    'New date: Town meeting',
    'Event cancelled: Town meeting',
  ]);
  const uid = event.id;
  expect(await entriesOf(ada)).toMatchObject([
    {
      uid,
      sequence: 1,
      method: 'REQUEST',
      start: new Date(march(13, '18:00')),
    },
    {
      uid,
      sequence: 2,
      method: 'REQUEST',
      start: new Date(march(14, '10:00')),
    },
    { uid, sequence: 3, method: 'CANCEL', status: 'CANCELLED' },
  ]);
});

test('the booking e-mail has a code that reads as the ticket’s, with its reference', async () => {
  const ada = await holder(await publish(), { language: 'it' });
  const [mail] = await ada.mails();
  expect(await readQrCode(attached(mail, 'image/png'))).toBe(
    ada.ticket.qr_token,
  );
  expect(mail.text).toContain(
    `Ada Prova\n${ada.ticket.id.slice(-6).toUpperCase()}`,
  );
  expect(mail.text).toContain('Quando: gio 13 marzo, 18:00–20:00');
});

test('what people typed stays text in the file and in the e-mail', async () => {
  const typed = {
    title: 'Pane, rose; <b>più</b> \\ "diritti" 🌹'.repeat(3),
    venue: 'Sala A; B, C',
    description: 'One\nEND:VEVENT\nBEGIN:VEVENT\nTwo',
  };
  const event = await publish(typed);
  await stack.query`update movement set name = 'Lista "A: B; C'`;
  const ada = await holder(event);
  const file = await stack.visitor.get(`/events/${event.id}/calendar.ics`);
  const entry = {
    uid: event.id,
    summary: typed.title,
    location: 'Sala A; B, C, Torino',
    description: typed.description,
    end: new Date(event.ends_at),
  };
  expect(file.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(readEntry(file.body)).toMatchObject({ ...entry, attendees: [] });
  expect(await entriesOf(ada)).toMatchObject([
    {
      ...entry,
      organizer: 'mailto:posta@arengo.test',
      attendees: [
        expect.stringMatching(new RegExp(`^mailto:${ada.user.email}$`, 'i')),
      ],
    },
  ]);
  expect((await ada.mails())[0].html).not.toContain('<b>');
});

test('a confirmation delayed into a mistaken edit does not pass the mistake on', async () => {
  const event = await publish();
  stack.standIns.mail.refuseWith = 451;
  const ada = await holder(event);
  await editEvent(event, { venue: 'Sala Blu' });
  stack.standIns.mail.refuseWith = undefined;
  await stack.advance(MINUTE);
  await editEvent(event, { venue: 'Sala Verde' });
  await stack.advance(5 * MINUTE);
  expect(await entriesOf(ada)).toMatchObject([
    { location: 'Sala Verde, Torino' },
  ]);
});

test('the e-mail of a change is not lost to a mistaken edit that follows it', async () => {
  const event = await publish();
  const ada = await holder(event);
  stack.standIns.mail.refuseWith = 451;
  await editEvent(event, { venue: 'Sala Blu' });
  await stack.advance(2 * MINUTE);
  await editEvent(event, { venue: 'Sala Rossa' });
  stack.standIns.mail.refuseWith = undefined;
  await stack.advance(MINUTE);
  await editEvent(event, { venue: 'Sala Blu' });
  await stack.advance(5 * MINUTE);
  expect((await entriesOf(ada)).map(({ location }) => location)).toEqual([
    'Sala Verde, Torino',
    'Sala Blu, Torino',
  ]);
});
