import { fillPath } from '@arengo/contract/core';
import { MINUTE } from '@arengo/contract/time';
import { localPush } from '../../../dev/app/localPush';
import { kindOf } from '../../src/notices/kinds';
import { messageDataSchema } from '../../src/services/PushService';
import { aUser } from '../support/samples';

jest.useFakeTimers();

async function linksPlayed(permission, prefs = {}) {
  const call = async () => ({
    notif_prefs: { ...aUser().notif_prefs, ...prefs },
    items: [{ id: 'first' }],
  });
  const played = [];
  localPush(call, permission).onMessage(({ data }) =>
    played.push(messageDataSchema.parse(data)),
  );
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(new Set(played.map(({ id }) => id)).size).toBe(played.length);
  return played.map((data) => fillPath(kindOf(data).opens, data));
}

test('the scripted push service plays a message that the app can open on each topic', async () => {
  expect(await linksPlayed('granted')).toEqual([
    'events/first',
    'news/first',
    'threads/first',
    'candidacies/first',
  ]);
});

test('it keeps to the permission and the topics', async () => {
  expect(await linksPlayed('denied')).toEqual([]);
  expect(await linksPlayed('granted', { news: false })).toHaveLength(3);
});
