import { holderOf, publishEvent } from '@arengo/test/events';
import { join, pay } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeAll, expect, test } from 'vitest';

// Already 11 March in Rome.
const stack = stackForSuite({ now: '2027-03-10T23:05:00Z' });
let admin;

async function linesOf(client, path, language = 'en') {
  const text = String(
    await ok(client.get(path, { 'accept-language': language })),
  );
  expect(text[0], 'the mark by which Excel knows UTF-8').toBe('\ufeff');
  return text.slice(1).split('\r\n').slice(0, -1);
}

beforeAll(async () => {
  admin = await stack.person({ roles: ['admin'] });
  await ok(admin.put('/admin/fees/2027', { fee_cents: 2050 }));
});

test('members are written for an English or an Italian spreadsheet', async () => {
  const member = await stack.person({
    first_name: 'Niccolò "Nico"',
    last_name: 'D’Alò, jr',
  });
  await join(stack, member);
  const rowIn = async (language) =>
    (await linesOf(admin, '/admin/memberships.csv', language))[1].replace(
      / 00:\d\d/,
      ' 00:mm',
    );

  expect(await rowIn('en')).toBe(
    `0001 001,"D’Alò, jr","Niccolò ""Nico""",${member.user.email},0039 300 0000000,1957-03-14,Torino,ZZZTST57C54H501Y,2027,Active,20.50,2027-03-11 00:mm,No`,
  );
  expect(await rowIn('it')).toBe(
    `0001 001;D’Alò, jr;"Niccolò ""Nico""";${member.user.email};0039 300 0000000;1957-03-14;Torino;ZZZTST57C54H501Y;2027;Attiva;20,50;2027-03-11 00:mm;No`,
  );
});

test('an empty list still has its headings', async () => {
  expect(
    await linesOf(admin, '/admin/memberships.csv?year=2020', 'it'),
  ).toEqual([expect.stringMatching(/^Numero di tessera;Cognome;/)]);
});

test('no cell starts a formula, whichever separator the spreadsheet assumes', async () => {
  const event = await publishEvent(stack);
  const names = [
    '=1+1',
    '+1+1',
    '-1+1',
    '@SUM(1+1)',
    'x;=1+1;y',
    'x,=1+1,y',
    'x;"=1+1"',
  ];
  for (const first_name of names) await holderOf(stack, event, { first_name });

  for (const language of ['en', 'it']) {
    const lines = await linesOf(
      admin,
      `/admin/events/${event.id}/attendees.csv`,
      language,
    );
    const cells = lines.flatMap((line) => line.split(/[,;]/));
    expect(cells.filter((cell) => cell.includes('1+1'))).toHaveLength(
      names.length,
    );
    expect(cells.filter((cell) => /^"*[=+@-]/.test(cell))).toEqual([]);
  }
});

test('only an admin’s list of attendees has their addresses', async () => {
  const event = await publishEvent(stack);
  const { user } = await holderOf(stack, event);
  const path = `/admin/events/${event.id}/attendees.csv`;

  expect((await linesOf(admin, path))[1]).toContain(user.email);
  expect((await linesOf(event.editor, path))[1]).toMatch(
    /^Prova,Ada,#\w{6},Valid,0\.00,[^@]+$/,
  );
});

test('a payment’s row names the payer, the purpose and the amount', async () => {
  const holder = await holderOf(
    stack,
    await publishEvent(stack, { price_cents: 120_005 }),
  );
  const payment = await pay(stack, holder, 'ticket', holder.ticket.id);

  const [, row] = await linesOf(admin, '/admin/payments.csv', 'it');
  expect(row).toContain(
    ';Ada Prova;;Biglietto;Town meeting;Carta;1200,05;Pagato;',
  );
  expect(row).toContain(payment.id);
});

test('a list of several reads has every row once', async () => {
  await stack.query`
    with crowd as (
      insert into users (username, first_name, last_name, privacy_consent_at, created_at)
      select 'crowd' || n, 'Same', 'Name', now(), now() from generate_series(1, 4500) n returning id, seq
    )
    insert into memberships (user_id, year, card_number, status, qr_token, fee_cents)
    select id, 2025, (5000000 + seq)::text, 'active', id::text, 1000 from crowd`;

  const [, ...rows] = await linesOf(admin, '/admin/memberships.csv?year=2025');
  expect([rows.length, new Set(rows).size]).toEqual([4500, 4500]);
});

test('an export that breaks off is logged, and does not pass for a whole file', async () => {
  await stack.query`alter table memberships rename column fee_cents to broken`;
  const status = await admin.get('/admin/memberships.csv').then(
    (reply) => reply.status,
    () => 'cut off',
  );
  await stack.query`alter table memberships rename column broken to fee_cents`;

  expect([500, 'cut off']).toContain(status);
  expect(stack.logLines.join()).toContain('export failed');
});
