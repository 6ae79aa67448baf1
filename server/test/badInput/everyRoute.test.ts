import { OFFICE_SESSION, startSession } from '@arengo/server/accounts/sessions';
import { callOff, publishEvent } from '@arengo/test/events';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DEEP, DEEP_JSON, spoilt } from './badValues';
import { goodId, goodValue } from './goodRequest';

const PICTURE = readFileSync(
  new URL('../../../mobile/assets/favicon.png', import.meta.url),
);
const PDF = '%PDF-1.7\n%%EOF\n';

const stack = stackForSuite({ demoContent: true });

async function freshCaller() {
  const [{ id }] = await stack.query`
    update users set roles = '{supporter,staff,reviewer,moderator,editor,admin}'
    where seq = (select min(seq) from users) returning id`;
  return {
    id,
    token: await startSession(
      stack.context.db,
      id,
      OFFICE_SESSION,
      stack.clock.now(),
    ),
  };
}

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
const given = (fields) =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, asText(value)]);

function bodyOf(pattern: string, { json, form }) {
  if (!form) return JSON.stringify(json)?.replace(`"${DEEP}"`, DEEP_JSON);
  const data = new FormData();
  for (const [name, value] of given(form)) data.append(name, value);
  data.append(
    'file',
    new Blob([pattern.includes('picture') ? PICTURE : PDF]),
    'file',
  );
  return data;
}

async function send(method: string, pattern: string, token: string, request) {
  const path = pattern.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(asText(request.path[name])),
  );
  const response = await fetch(
    `${stack.url}${path}?${new URLSearchParams(given(request.query))}`,
    {
      method,
      body: bodyOf(pattern, request),
      headers: {
        authorization: `Bearer ${token}`,
        ...('json' in request && { 'content-type': 'application/json' }),
      },
      signal: AbortSignal.timeout(20_000),
    },
  );
  const reply = { status: response.status, text: await response.text() };
  // A limit that was reached would hide what the next request is for.
  if (response.ok)
    await stack.query`with spent as (delete from rate_limits) delete from posting_times`;
  return reply;
}

const namedIn = ({ status, text }) =>
  status === 400
    ? Object.keys(JSON.parse(text).fields ?? {}).flatMap((path) =>
        path.split('.'),
      )
    : [];

/** A good request for the operation, and each way to spoil it. */
async function requestsFor(
  pattern: string,
  { parameters = [], requestBody },
  callerId: string,
) {
  const json = requestBody?.content['application/json']?.schema;
  const { file, ...formFields } =
    requestBody?.content['multipart/form-data']?.schema.properties ?? {};
  const textFields = [
    ...parameters,
    ...Object.entries(formFields).map(([name, schema]) => ({
      in: 'form',
      name,
      schema,
    })),
  ];

  const good = {
    path: {},
    query: {},
    ...(file && { form: {} }),
    ...(json && { json: goodValue(json) }),
  };
  for (const { in: part, name, schema } of textFields)
    good[part][name] =
      part === 'path' && schema.format === 'uuid'
        ? await goodId(stack, pattern, name, callerId)
        : goodValue(schema, name);

  const inJson = json
    ? spoilt(json, good.json, 'body').map((way) => ({
        ...way,
        request: { ...good, json: way.value },
      }))
    : [];
  const inText = textFields.flatMap(({ in: part, name, schema }) =>
    spoilt(schema, good[part][name], name)
      // Outside JSON every value is text, and an address can be only so long.
      .filter(
        ({ value }) =>
          value !== DEEP &&
          (typeof value === 'string' || schema.type !== 'string'),
      )
      .map((way) => ({
        ...way,
        request: {
          ...good,
          [part]: {
            ...good[part],
            [name]: asText(way.value).slice(0, part === 'path' ? 90 : 5000),
          },
        },
      })),
  );
  return { good, bad: [...inJson, ...inText] };
}

test(
  'every route refuses bad input by naming the field, and never fails on odd input',
  { timeout: 900_000 },
  async () => {
    const { paths } = await ok(stack.visitor.get('/openapi.json'));
    await callOff(await publishEvent(stack));
    const faults = [];
    let sent = 0;

    for (const [pattern, operations] of Object.entries(paths)) {
      for (const [verb, operation] of Object.entries(operations)) {
        const method = verb.toUpperCase();
        const { id, token } = await freshCaller();
        const { good, bad } = await requestsFor(pattern, operation, id);
        const blame = (what: string, { status, text }) =>
          faults.push(
            `${method} ${pattern}, ${what}: ${status} ${text.slice(0, 160)}`,
          );

        for (const { request, field, shown, mustRefuse } of bad) {
          const reply = await send(method, pattern, token, request);
          if (
            reply.status >= 500 ||
            (mustRefuse && !namedIn(reply).includes(field))
          )
            blame(`${field} = ${shown}`, reply);
          sent += 1;
        }
        if (!operation.requestBody || method === 'DELETE') continue;
        const reply = await send(method, pattern, token, good);
        const blamesOurs =
          reply.text.includes('"invalid_input"') &&
          namedIn(reply).some((name) =>
            bad.some(({ field }) => field === name),
          );
        if (reply.status >= 500 || blamesOurs) blame('unspoilt', reply);
      }
    }

    expect(faults).toEqual([]);
    expect(sent).toBeGreaterThan(5000);
  },
);
