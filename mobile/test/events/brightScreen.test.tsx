import { phone } from 'expo-brightness';
import { activateKeepAwakeAsync, locks } from 'expo-keep-awake';
import { lightScreen } from '../../src/helpers/lightScreen';
import { returnToForeground, settle } from '../support/renderApp';
import { button, openEvents, press, shownCode } from './openEvents';
import { anEvent, aTicket, UNPAID } from './samples';

// As the native modules behave: iOS has one level, Android a window's override of the system's.
jest.mock('expo-brightness', () => {
  const isIos = require('react-native').Platform.OS === 'ios';
  const phone = { system: 0, override: null, levels: [] };
  const level = () => phone.override ?? phone.system;
  const change = (fields) => {
    Object.assign(phone, fields);
    phone.levels.push(level());
  };
  return {
    phone,
    getBrightnessAsync: async () => level(),
    setBrightnessAsync: async (value) =>
      change(isIos ? { system: value } : { override: value }),
    restoreSystemBrightnessAsync: async () => change({ override: null }),
  };
});

jest.mock('expo-keep-awake', () => {
  const locks = new Set();
  return {
    locks,
    activateKeepAwakeAsync: jest.fn(async (tag) => locks.add(tag)),
    deactivateKeepAwake: async (tag) => locks.delete(tag),
  };
});

const AS_FOUND = { system: 0.3, override: null };
beforeEach(async () => {
  await settle();
  Object.assign(phone, AS_FOUND, { levels: [] });
});

const openTicket = (ticket) =>
  openEvents(`tickets/${ticket.id}`, { tickets: [ticket] });

test('a ticket is bright and awake only while it is on show', async () => {
  await openTicket(aTicket());
  await shownCode();
  await settle();
  expect(phone.levels).toEqual([1]);
  expect(locks.size).toBe(1);

  await returnToForeground();
  await settle();
  expect(phone.levels).toEqual([1, 0.3, 1]);

  await press(/Town meeting/);
  await settle();
  expect(phone).toMatchObject(AS_FOUND);
  expect(locks.size).toBe(0);
});

test('a ticket with no code leaves the screen alone', async () => {
  await openTicket(aTicket(anEvent(), UNPAID));
  await button('Pay now');
  await settle();
  expect(phone.levels).toEqual([]);
});

test('quick and overlapping visits end at the person’s own brightness', async () => {
  lightScreen()();
  const leaveCard = lightScreen();
  await settle();
  const leaveTicket = lightScreen();
  leaveCard();
  await settle();
  expect(phone.levels.at(-1)).toBe(1);
  leaveTicket();
  await settle();
  expect(phone).toMatchObject(AS_FOUND);
});

test('a phone that refuses to stay awake still brightens', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));
  const leave = lightScreen();
  await settle();
  leave();
  await settle();
  expect(phone.levels).toEqual([1, 0.3]);
});
