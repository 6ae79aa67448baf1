import { getMe, signInWithPassword } from '@arengo/contract/accounts';
import * as candidacies from '@arengo/contract/candidacies';
import {
  listThreads,
  postReply,
  reportPost,
  threadSocket,
} from '@arengo/contract/community';
import { errorSchema, fillPath, qrKindOf } from '@arengo/contract/core';
import { listDocuments } from '@arengo/contract/documents';
import { getEvent, listEvents } from '@arengo/contract/events';
import { getCard, listOffers } from '@arengo/contract/membership';
import { getMovement } from '@arengo/contract/movement';
import { listNews } from '@arengo/contract/news';
import { deleteMyAccount, exportMyData } from '@arengo/contract/privacy';
import {
  bookTicket,
  cancelTicket,
  getTicket,
  listMyTickets,
} from '@arengo/contract/tickets';
import { expect, test } from 'vitest';
import { fixedApi } from '../app/fixedApi';

const credentials = { body: { login: 'anyone', password: 'anything' } };

function connect(fault?) {
  const { http, payments, realtime } = fixedApi(fault);
  const send = (endpoint, { params, ...parts } = {}) =>
    http.send({
      method: endpoint.method,
      path: fillPath(endpoint.path, params),
      headers: {},
      timeout: 1,
      ...parts,
    });
  const call = async (endpoint, request?) =>
    endpoint.reply.parse((await send(endpoint, request)).body);
  return { send, call, payments, realtime };
}

test('signs in, browses and shows a card, in the contract’s shapes', async () => {
  const { call } = connect();
  expect((await call(signInWithPassword, credentials)).user).toEqual(
    await call(getMe),
  );
  expect((await call(getMovement)).time_zone).toBe('Europe/Rome');
  expect(
    (await call(listNews, { query: { category: 'statement' } })).items,
  ).toHaveLength(1);
  expect((await call(listOffers)).items).toHaveLength(1);
  expect(qrKindOf((await call(getCard)).card.qr_token)).toBe('card');
});

test('books, pays and cancels', async () => {
  const { call, payments } = connect();
  const [free, paid] = (await call(listEvents)).items;
  const ticket = await call(bookTicket, { params: free });
  expect(qrKindOf(ticket.qr_token)).toBe('ticket');
  expect(await call(bookTicket, { params: free })).toEqual(ticket);
  expect((await call(cancelTicket, { params: ticket })).status).toBe(
    'cancelled',
  );

  const held = await call(bookTicket, { params: paid });
  expect(held.status).toBe('pending_payment');
  await payments.status((await payments.start('ticket', held.id)).paymentId);
  expect((await call(getTicket, { params: held })).status).toBe('valid');
  expect((await call(listMyTickets)).items).toHaveLength(2);
});

test('drafts a candidacy, attaches a file and submits', async () => {
  const { call } = connect();
  const params = await call(candidacies.createCandidacy, {
    body: { constituency: 'Torino' },
  });
  await call(candidacies.addAttachment, { params, form: { kind: 'cv' } });
  expect(await call(candidacies.submitCandidacy, { params })).toMatchObject({
    constituency: 'Torino',
    status: 'submitted',
    attachments: [{ kind: 'cv' }],
  });
  expect((await call(candidacies.listMyCandidacies)).items).toHaveLength(1);
});

test('lists documents, exports and deletes', async () => {
  const { call, send } = connect();
  expect((await call(listDocuments)).items).toHaveLength(1);
  expect(JSON.parse((await send(exportMyData)).body).profile).toEqual(
    await call(getMe),
  );
  expect((await send(deleteMyAccount)).status).toBe(200);
});

const unknown = { params: { id: crypto.randomUUID() } };

test.each([
  ['401', getMe, {}, 401, 'session_invalid'],
  ['409', bookTicket, unknown, 409, 'event_full'],
  ['429', signInWithPassword, credentials, 429, 'too_many_requests'],
  [undefined, getEvent, unknown, 404, 'not_found'],
])(
  'set to play %s, refuses like the server',
  async (fault, endpoint, request, status, code) => {
    const reply = await connect(fault).send(endpoint, request);
    expect([reply.status, errorSchema.parse(reply.body).code]).toEqual([
      status,
      code,
    ]);
    expect(reply.headers['retry-after']).toBe(
      status === 429 ? '900' : undefined,
    );
  },
);

test('plays a timeout', async () => {
  await expect(connect('timeout').send(listNews)).rejects.toThrow('Timed out');
});

test('a thread’s socket hears replies come and go, until it is closed', async () => {
  const { call, send, realtime } = connect();
  const [{ id }] = (await call(listThreads)).items;
  const request = { params: { id }, body: { body: 'Hello' } };
  const heard = [];
  const close = realtime.connect(`/ws/threads/${id}`, 'token', {
    onReady() {},
    onMessage: (message) => heard.push(threadSocket.message.parse(message)),
  });
  const reply = await call(postReply, request);
  await send(reportPost, {
    body: { target_type: 'reply', target_id: reply.id, reason: 'spam' },
  });
  close();
  await call(postReply, request);

  expect(heard).toEqual([
    { type: 'reply.created', reply },
    { type: 'reply.hidden', reply_id: reply.id },
  ]);
});
