import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ now: '2031-05-04T10:00:00Z' });

test('a reply holds only the fields that its schema declares', async () => {
  const person = await stack.person();
  await stack.query`update users set password_hash = 'secret' where id = ${person.user.id}`;
  const me = await ok(person.get('/me'));

  expect(me).toMatchObject({
    id: person.user.id,
    phone: null,
    deleted_at: null,
    created_at: expect.stringMatching(/^2031-05-04T.*Z$/),
  });
  expect(JSON.stringify(me)).not.toContain('secret');
});

test('bad input names each field, in the reader’s language', async () => {
  const person = await stack.person();
  const { status, body } = await person.patch(
    '/me',
    { first_name: '  ', last_name: 'a\0b', quiet_hours: 3 },
    { 'accept-language': 'it-IT,en' },
  );

  expect(status).toBe(400);
  expect(body).toEqual({
    code: 'invalid_input',
    message: 'Alcuni dati sono da correggere.',
    fields: {
      first_name: 'Compila questo campo.',
      last_name: expect.stringContaining('nascosto'),
      quiet_hours: 'Questo valore non è valido.',
    },
  });
});

test.each([
  ['broken JSON', '/me', '{"a":', 400, 'unreadable_request'],
  [
    'an oversized body',
    '/me',
    JSON.stringify('x'.repeat(300_000)),
    413,
    'request_too_large',
  ],
  ['an unknown route', '/nowhere', '{}', 404, 'not_found'],
  ['a broken address', '/news/%E0%A4%A', '{}', 400, 'unreadable_request'],
])('%s gets the one error shape', async (_title, path, body, status, code) => {
  const { token } = await stack.person();
  const response = await fetch(stack.url + path, {
    method: 'PATCH',
    body,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
  });
  expect([response.status, await response.json()]).toEqual([
    status,
    { code, message: expect.any(String) },
  ]);
});

test('a JSON request with no body counts as empty', async () => {
  const person = await stack.person();
  const response = await fetch(`${stack.url}/auth/logout`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${person.token}`,
      'content-type': 'application/json',
    },
  });

  expect(response.status).toBe(200);
  expect((await person.get('/me')).status).toBe(401);
});

test('replies are dated by the server’s clock and never cached', async () => {
  const { headers } = await stack.visitor.get('/health');
  expect(headers.get('date')).toContain('04 May 2031');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the OpenAPI page follows the schemas and leaves out the dev routes', async () => {
  const { paths } = await ok(stack.visitor.get('/openapi.json'));
  const { requestBody, responses, security } = paths['/me'].patch;

  expect(
    requestBody.content['application/json'].schema.properties.first_name,
  ).toMatchObject({ type: 'string', maxLength: 60 });
  expect(responses.default.content['application/json'].schema.required).toEqual(
    ['code', 'message'],
  );
  expect(security).toEqual([{ session: [] }]);
  expect(Object.keys(paths).filter((path) => path.startsWith('/dev'))).toEqual(
    [],
  );
});
