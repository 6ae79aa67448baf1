import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { en } from '../../src/i18n/en';
import { it } from '../../src/i18n/it';
import { aUser, renderApp, settle } from '../support/renderApp';

const languagesSent = (server) =>
  server.requestsTo('PATCH /me').map(({ body }) => body.language);

test('starts in the phone’s language and tells the server', async () => {
  const { server } = await renderApp({ user: aUser(), locale: 'it-CH' });
  await screen.findByText('Ancora nessuna notizia');
  await waitFor(() => expect(languagesSent(server)).toEqual(['it']));
});

test('a choice made offline is kept, and reaches the server later', async () => {
  const app = await renderApp({ user: aUser(), path: 'more' });
  await app.goOffline();
  fireEvent.press(await screen.findByText('Language'));
  fireEvent.press(screen.getByRole('radio', { name: 'Italiano' }));
  await settle();

  await app.restart('more');
  await screen.findByText('Lingua');
  await app.goOnline();
  await waitFor(() => expect(languagesSent(app.server)).toEqual(['it']));
});

test('no Italian text asks for a value that its English one is not given', () => {
  const blanksOf = (texts, key = '') =>
    typeof texts === 'string'
      ? [...texts.matchAll(/{{(\w+)/g)].map(
          ([, name]) => `${key.replace(/_(one|other)$/, '')} ${name}`,
        )
      : Object.entries(texts).flatMap(([name, value]) =>
          blanksOf(value, `${key}.${name}`),
        );
  const english = blanksOf(en);
  expect(blanksOf(it).filter((blank) => !english.includes(blank))).toEqual([]);
});
