import { screen, userEvent } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { aUser, page, refusal, renderApp } from '../support/renderApp';
import { NOW } from './samples';

/** Launches the app on a server that reads from these two arrays, which a test may go on changing. */
export function openEvents(
  path: string,
  { events = [], tickets = [], card = null, replies = {}, ...options } = {},
) {
  const oneOf = (records) => (request) =>
    records.find(({ id }) => request.path.includes(id)) ?? refusal(404);
  return renderApp({
    user: aUser(),
    now: NOW,
    path,
    replies: {
      'GET /events': () => page(events),
      'GET /events/:id': oneOf(events),
      'GET /events/:id/seat-request': { asked: false },
      'GET /me/tickets': () => page(tickets),
      'GET /tickets/:id': oneOf(tickets),
      'GET /me/card': { card },
      ...replies,
    },
    ...options,
  });
}

export const button = (name) => screen.findByRole('button', { name });

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** What the entry code on screen encodes. */
export async function shownCode() {
  const code = await screen.findByRole('img', { name: 'Entry QR code' });
  return code.findByType(QRCode).props.value;
}
