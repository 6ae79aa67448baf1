import { fillPath } from '@arengo/contract/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { system } from 'expo-notifications';
import { createLinking } from '../../src/navigations/linking';
import { NOTICE_KINDS } from '../../src/notices/kinds';
import { press } from '../accounts/steps';
import { button, shownCode } from '../events/openEvents';
import { anEvent, aTicket } from '../events/samples';
import { aUser, moveAppTo, refusal, settle } from '../support/renderApp';
import { aNotice, happen, openPhone, pushOf, signIn } from './phone';

function booking() {
  const ticket = aTicket();
  const notice = aNotice({
    kind: 'ticket_booked',
    data: { ticket_id: ticket.id },
  });
  return {
    push: pushOf(notice),
    content: { tickets: [ticket], notices: [notice] },
    async expectOpened() {
      expect(await shownCode()).toBe(ticket.qr_token);
      await settle();
      expect(notice.read_at).not.toBeNull();
    },
  };
}

test('every kind opens a screen that exists', () => {
  const { getStateFromPath, config } = createLinking({
    holdsBack: () => false,
    opensOnWelcome: () => false,
  });
  const lost = Object.values(NOTICE_KINDS).filter(
    ({ opens }) => !getStateFromPath(fillPath(opens), config),
  );
  expect(lost).toEqual([]);
});

test('a tap from the background', async () => {
  const { push, content, expectOpened } = booking();
  await openPhone(null, content);
  await moveAppTo('background');
  await happen(() => system.tap(push));
  await moveAppTo('active');
  await expectOpened();
});

test('a tap that launches the app is followed once', async () => {
  const { push, content, expectOpened } = booking();
  system.tap(push);
  const app = await openPhone(null, content);
  await expectOpened();

  await app.restart();
  await settle();
  expect(await button('Notifications')).toBeOnTheScreen();
});

test('a visitor’s tap goes on after sign-in', async () => {
  const { push, content, expectOpened } = booking();
  system.tap(push);
  const app = await openPhone(null, { ...content, user: null });
  await button('Email and password');
  await signIn(app, aUser());
  await expectOpened();
});

test('so does one that finds the session ended', async () => {
  const { push, content, expectOpened } = booking();
  const user = aUser();
  const app = await openPhone(null, { ...content, user });
  const { replies } = app.server;
  const working = { ...replies };
  for (const route of Object.keys(replies))
    if (/\/(me|tickets)\b/.test(route)) replies[route] = refusal(401);
  await app.quit();
  system.tap(push);
  await app.restart();
  await button('Email and password');

  Object.assign(replies, working);
  await signIn(app, user);
  await expectOpened();
});

test('a tap is not followed again at a later sign-out', async () => {
  const { push, content, expectOpened } = booking();
  await openPhone('settings', content);
  await happen(() => system.tap(push));
  await expectOpened();
  await press('Back');
  await press('Sign out');
  await happen(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );
  await screen.findByLabelText('Home');
  expect(screen.queryByText('Email and password')).toBeNull();
});

test('a tap about another event leaves the open one under it', async () => {
  const events = [anEvent(), anEvent({ description: 'Bring a dish.' })];
  await openPhone(`events/${events[0].id}`, { events });
  const push = pushOf(aNotice({ data: { event_id: events[1].id } }));
  await happen(() => system.tap(push));
  await happen(() => system.tap(push));
  await screen.findByText('Bring a dish.');
  await press('Back');
  await screen.findByText('We hear three proposals.');
});

test('a renewal reminder opens the Card tab', async () => {
  await openPhone('settings');
  await happen(() => system.tap(pushOf(aNotice({ kind: 'renewal_reminder' }))));
  expect(await screen.findByLabelText('Card')).toBeSelected();
});

test.each(['event_message', 'from_a_newer_server'])(
  'a tap on %s opens the inbox, for its whole text',
  async (kind) => {
    const notice = aNotice({ kind });
    await openPhone(null, { notices: [notice] });
    await happen(() =>
      system.tap({ content: { title: 'Not ours', data: null } }),
    );
    await happen(() => system.tap(pushOf(notice)));
    await screen.findByText('Open day in Cuneo.');
  },
);
