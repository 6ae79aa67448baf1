import { fileNameOf } from '@arengo/contract/core';
import { act, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '../../src/helpers/shareFile';
import { signedOut } from '../../src/reducers/session.reducer';
import { openEvents, press } from './openEvents';
import { anEvent, aTicket } from './samples';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const ENTRY = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR';
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

test.each(['events', 'tickets'])(
  'Add to calendar under %s shares the server’s entry, which sign-out removes',
  async (place) => {
    const event = anEvent();
    const records = { events: [event], tickets: [aTicket(event)] };
    const app = await openEvents(`${place}/${records[place][0].id}`, {
      ...records,
      replies: { [`GET /events/${event.id}/calendar.ics`]: ENTRY },
    });
    await press('Add to calendar');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/\/Town-meeting\.ics$/),
        expect.objectContaining({ mimeType: 'text/calendar' }),
      ),
    );
    expect(await sharedFile().text()).toBe(ENTRY);

    await act(async () => app.store.dispatch(signedOut({ reason: 'chosen' })));
    expect(sharedFile().exists).toBe(false);
  },
);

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
