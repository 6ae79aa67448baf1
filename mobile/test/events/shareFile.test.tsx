import { fileNameOf } from '@arengo/contract/core';
import { act } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { shareFile } from '../../src/helpers/shareFile';
import { signedOut } from '../../src/reducers/session.reducer';
import { aUser, renderApp, settle } from '../support/renderApp';
import { openEvents, press } from './openEvents';
import { anEvent, aTicket } from './samples';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const isAndroid = Platform.OS === 'android';
const ENTRY = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR';
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

test.each(['events', 'tickets'])(
  'Add to calendar under %s takes the server’s entry to where a calendar is offered',
  async (place) => {
    const event = anEvent();
    const records = { events: [event], tickets: [aTicket(event)] };
    const path = `/events/${event.id}/calendar.ics`;
    await openEvents(`${place}/${records[place][0].id}`, {
      ...records,
      replies: { [`GET ${path}`]: ENTRY },
    });
    if (isAndroid) startActivityAsync.mockResolvedValueOnce({});
    await press('Add to calendar');
    await settle();

    expect(shareAsync).not.toHaveBeenCalled();
    if (isAndroid) {
      expect(startActivityAsync).toHaveBeenCalledWith(
        'android.intent.action.VIEW',
        expect.objectContaining({ type: 'text/calendar', flags: 1 }),
      );
      const file = new File(Paths.cache, 'shared', 'Town-meeting.ics');
      expect(await file.text()).toBe(ENTRY);
    } else expect(openURL).toHaveBeenCalledWith(`http://localhost:4000${path}`);
  },
);

test('an export goes to the share sheet, and sign-out removes it', async () => {
  const app = await renderApp({ user: aUser() });
  await shareFile({ title: 'My data', type: 'json', content: '{}' });
  expect(startActivityAsync).not.toHaveBeenCalled();
  expect(sharedFile().exists).toBe(true);

  await act(async () => app.store.dispatch(signedOut({ reason: 'chosen' })));
  expect(sharedFile().exists).toBe(false);
});

test('sharing again replaces the file', async () => {
  await shareFile({ title: 'My data', type: 'json', content: '{"long":1}' });
  await shareFile({ title: 'My data', type: 'json', content: '{}' });
  expect(await sharedFile().text()).toBe('{}');
});

test('a download reports its progress, and one that fails shares nothing', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockRejectedValueOnce(new Error('response has status 404'))
    .mockImplementationOnce(async (_url, file, { onProgress }) => {
      onProgress({ bytesWritten: 1, totalBytes: 4 });
      file.write('%PDF');
    });
  const content = {
    url: 'https://example.org/statute',
    headers: { Authorization: 'Bearer token' },
    onProgress: jest.fn(),
  };
  const share = () => shareFile({ title: 'Statute', type: 'pdf', content });

  await expect(share()).rejects.toThrow();
  expect(shareAsync).not.toHaveBeenCalled();

  await share();
  expect(download.mock.lastCall[2].headers).toEqual(content.headers);
  expect(content.onProgress).toHaveBeenCalledWith(0.25);
  expect(await sharedFile().text()).toBe('%PDF');
});

test.each([
  ['Città: 100% “vera”\nè qui', 'Citta-100-vera-e-qui.ics'],
  ['../../secrets', 'secrets.ics'],
  ['🎉', 'Arengo.ics'],
  ['a'.repeat(140), `${'a'.repeat(60)}.ics`],
])('the title %j makes a safe file name', (title, name) => {
  expect(fileNameOf(title, 'ics')).toBe(name);
});
