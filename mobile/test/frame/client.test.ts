import { getMe, updateMe } from '@arengo/contract/accounts';
import NetInfo from '@react-native-community/netinfo';
import { callApi } from '../../src/api/callApi';
import { i18n } from '../../src/i18n';
import { sessionRestored } from '../../src/reducers/session.reducer';
import { createRuntime } from '../../src/reducers/store';
import { createServices } from '../../src/services/createServices';
import { aUser } from '../support/samples';
import { noAnswer, refusal, scriptedServer } from '../support/scriptedServer';

const [[netInfoSettings]] = NetInfo.configure.mock.calls;

function connect(replies, user = aUser()) {
  const server = scriptedServer(replies);
  const { store } = createRuntime((call) => ({
    ...createServices(call),
    http: server.http,
  }));
  store.dispatch(
    sessionRestored({ user, token: user && 'token', hasSeenWelcome: true }),
  );
  return { server, store, call: (...call) => store.dispatch(callApi(...call)) };
}

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  ['en', '1', 'Try again in 1 second.'],
  ['en', '899', 'Try again in 15 minutes.'],
  ['en', '86400', 'Try again in 24 hours.'],
  ['it', '60', 'Riprova tra 1 minuto.'],
])('a 429 shows the wait (%s, %s s)', async (language, seconds, wait) => {
  await i18n.changeLanguage(language);
  const { call, server } = connect({
    'GET /me': refusal(429, { message: 'Stop.' }, { 'retry-after': seconds }),
  });
  await expect(call(getMe)).rejects.toMatchObject({
    status: 429,
    message: `Stop. ${wait}`,
  });
  expect(server.requests[0].headers['Accept-Language']).toBe(language);
});

test('a write keeps its Idempotency-Key until it is answered', async () => {
  const { call, server } = connect({ 'PATCH /me': noAnswer });
  const rename = (first_name) =>
    call(updateMe, { body: { first_name } }).catch(() => {});
  await rename('Ada');
  await rename('Bea');
  server.replies['PATCH /me'] = {};
  await rename('Bea');
  await rename('Bea');

  const [other, lost, repeated, next] = server
    .requestsTo('PATCH /me')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(repeated).toBe(lost);
  expect(new Set([other, lost, next]).size).toBe(3);
});

test('a proxy’s 502 counts as no answer, and the server’s own does not', async () => {
  const { call, server, store } = connect({
    'GET /me': refusal(502, '<h1>Bad Gateway</h1>'),
  });
  await expect(call(getMe)).rejects.toMatchObject({ status: 0 });
  expect(store.getState().connection.isOnline).toBe(false);

  server.replies['GET /me'] = refusal(502, { code: 'gateway_down' });
  await expect(call(getMe)).rejects.toMatchObject({ code: 'gateway_down' });
  expect(store.getState().connection.isOnline).toBe(true);
});

test('a Wi-Fi login page is not taken for the server’s reply', async () => {
  const { call } = connect({ 'GET /me': '<h1>Welcome to the hall</h1>' });
  await expect(call(getMe)).rejects.toMatchObject({ status: 0 });
});

test('a visitor’s call to a private route is not sent', async () => {
  const { call, server } = connect({}, null);
  await expect(call(getMe)).rejects.toMatchObject({ status: 401 });
  expect(server.requests).toEqual([]);
});

test('reachability is tested against our own server', () => {
  expect(netInfoSettings).toMatchObject({
    useNativeReachability: false,
    reachabilityUrl: 'http://localhost:4000/health',
  });
});
