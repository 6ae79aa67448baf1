import { accountProblems } from '@arengo/contract/accounts';
import { fireEvent, screen } from '@testing-library/react-native';
import { refusal, settle } from '../support/renderApp';

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** The server's refusal of this name, shown under `field` if one is given. */
export function refusedAs(code, { field, wait } = {}) {
  const { status, en: message } = accountProblems[code];
  return refusal(
    status,
    { code, message, fields: field && { [field]: message } },
    wait && { 'retry-after': String(wait) },
  );
}

export const bodiesSent = (app, route) =>
  app.server.requestsTo(route).map(({ body }) => body);
