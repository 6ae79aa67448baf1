import { screen } from '@testing-library/react-native';
import { system } from 'expo-notifications';
import { bodiesSent, press } from '../accounts/steps';
import { button } from '../events/openEvents';
import { aTicket } from '../events/samples';
import { refusal } from '../support/renderApp';
import { aNotice, openPhone, overSocket, shownTitles } from './phone';

const PATH = 'settings/notifications';
const toggle = (name) => screen.getByRole('switch', { name });
const changes = (app) => bodiesSent(app, 'PATCH /me');

test('each topic and the quiet hours have a switch, which Settings sums up', async () => {
  const app = await openPhone('settings');
  await press(/^Notifications/);
  for (const name of [/^Events/, /^Community/, /^Quiet hours/]) {
    await press(name, 'switch');
    expect(toggle(name)).not.toBeChecked();
  }
  expect(changes(app)).toEqual([
    { notif_prefs: { events: false } },
    { notif_prefs: { community: false } },
    { quiet_hours: false },
  ]);
  expect(await button(/^Usual reminders/)).toBeDisabled();
  await press('Back');
  await screen.findByText('News, Candidacy');
});

test('a switch that can’t be saved moves back and says why, and offline none moves', async () => {
  const app = await openPhone(PATH, { replies: { 'PATCH /me': refusal(500) } });
  await press(/^News/, 'switch');
  await screen.findByText('Refused.');
  expect(toggle(/^News/)).toBeChecked();
  await app.goOffline();
  await screen.findByText('Offline');
  expect(toggle(/^News/)).toBeDisabled();
});

test('regions go from all to some and back to all', async () => {
  const app = await openPhone(PATH);
  await press(/^New events in/);
  for (const name of ['All regions', 'Piemonte', 'Liguria'])
    await press(name, 'checkbox');
  await press('Save');
  await press(/Liguria, Piemonte/);
  await press('All regions', 'checkbox');
  await press('Save');
  expect(changes(app)).toEqual([
    { followed_regions: ['Liguria', 'Piemonte'] },
    { followed_regions: null },
  ]);
});

test('a failed save of the usual reminders keeps the choice', async () => {
  const app = await openPhone(PATH);
  const working = app.server.replies['PATCH /me'];
  app.server.replies['PATCH /me'] = refusal(500);
  await press(/^Usual reminders/);
  await press('A week before', 'checkbox');
  await press('The evening before', 'checkbox');
  await press('Save');
  await screen.findByText('Refused.');
  app.server.replies['PATCH /me'] = working;
  await press('Save');
  await screen.findByText('A week before, 2 hours before');
});

test('a holder who turns Events off is told what they would miss, and can silence only new events', async () => {
  const app = await openPhone(PATH, { tickets: [aTicket()] });
  await press(/^Events/, 'switch');
  await screen.findByText('You have a ticket for “Town meeting”');
  expect(screen.getByText(/no reminders.*cancellation/)).toBeOnTheScreen();
  await press('Silence only new events');
  await screen.findByText('No region');

  await press(/^Events/, 'switch');
  await press('Keep them on');
  expect(toggle(/^Events/)).toBeChecked();
  expect(changes(app)).toEqual([{ followed_regions: [] }]);
});

test('a test shows in the system too, even with no gateway', async () => {
  system.permission = 'granted';
  const app = await openPhone(PATH, {
    replies: { 'POST /me/notifications/test': {} },
  });
  await press('Send me a test');
  expect(app.server.requestsTo('POST /me/notifications/test')).toHaveLength(1);
  await overSocket(app, aNotice({ kind: 'test', title: 'It works' }));
  expect(shownTitles()).toEqual(['It works']);
});
