import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  aUser,
  refusal,
  renderApp,
  returnToForeground,
  settle,
} from '../support/renderApp';
import { aCard, NO_CARD_YET, press } from './samples';

const JUNE = '2027-06-01T10:00:00Z';
const NOVEMBER = '2027-10-31T23:05:00Z';

const openCard = (reply, now = JUNE, path = 'card') =>
  renderApp({
    user: aUser(),
    path,
    now,
    replies: { ...NO_CARD_YET, 'GET /me/card': reply },
  });
const shownToken = () => screen.UNSAFE_getByType(QRCode).props.value;

test('a visitor sees the fee and how to join', async () => {
  await renderApp({ path: 'card', now: JUNE, replies: NO_CARD_YET });
  await screen.findByText('€20.00');
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  expect(screen.getByText('Already a member? Sign in')).toBeOnTheScreen();
});

test('Join leads a supporter to the form, but not offline', async () => {
  const app = await openCard({ card: null });
  await screen.findByText('Become a member');
  await app.goOffline();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled(),
  );
  await app.goOnline();
  await press('Join');
  await screen.findByText('Confirm your details');
});

test.each([
  [
    'active',
    { card: aCard(2027) },
    JUNE,
    'Until 31 Dec 2027',
    'Renewal for 2028 opens on 1 November',
    [],
  ],
  [
    'renewable',
    { card: aCard(2027) },
    NOVEMBER,
    'Until 31 Dec 2027',
    'Renewal for 2028 is open',
    ['Renew for 2028'],
  ],
  [
    'renewed',
    { card: aCard(2027), renewal: aCard(2028) },
    NOVEMBER,
    'Until 31 Dec 2027',
    'Renewed for 2028',
    [],
  ],
  [
    'coming',
    { card: aCard(2028) },
    NOVEMBER,
    'From 1 Jan 2028',
    'Your membership starts on 1 January',
    ['Join for 2027'],
  ],
  [
    'expired',
    { card: aCard(2026, { status: 'expired' }) },
    JUNE,
    'Expired',
    'Your 2026 membership has ended',
    ['Renew for 2027'],
  ],
  [
    'revoked',
    { card: aCard(2027, { status: 'revoked' }) },
    NOVEMBER,
    'Revoked',
    'Your membership was revoked',
    [],
  ],
])(
  'a card that is %s shows its code, its state and the next step',
  async (_state, reply, now, badge, note, actions) => {
    await openCard(reply, now);
    await screen.findByText(note);
    for (const text of [badge, 'Giulia Ferraro', 'No. 0048 213'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(shownToken()).toBe(reply.card.qr_token);
    expect(
      screen
        .queryAllByRole('button', { name: /^(Join|Renew)/ })
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(actions);
  },
);

test.each([
  ['expires', undefined, 'Expired', 'ARC2027'],
  ['gives way to its renewal', aCard(2028), 'Until 31 Dec 2028', 'ARC2028'],
])(
  'a card that was never opened online opens offline, and %s at the movement’s midnight',
  async (_name, renewal, badge, token) => {
    const app = await openCard(
      { card: aCard(2027), renewal },
      '2027-12-31T22:30:00Z',
      'more',
    );
    await waitFor(() =>
      expect(app.server.requestsTo('GET /me/card')).not.toEqual([]),
    );
    await settle();
    await app.goOffline();
    await app.restart('card');
    await screen.findByText('Until 31 Dec 2027');
    await screen.findByText(/^Offline · saved/);

    const anHourOn = Date.now() + 3_600_000;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(anHourOn);
    try {
      await returnToForeground();
      await screen.findByText(badge);
      expect(shownToken()).toBe(token);
    } finally {
      clock.mockRestore();
    }
  },
);

test('a card that can’t be loaded offers Retry, and never Join', async () => {
  const app = await openCard(refusal(500));
  await screen.findByText('This didn’t load');
  expect(screen.queryByText('Join')).toBeNull();
  app.server.replies['GET /me/card'] = { card: aCard(2027) };
  await press('Retry');
  await screen.findByText('No. 0048 213');
});
