import { AppState, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const listeners = { token: new Set(), message: new Set(), tap: new Set() };
const emit = (name, event) =>
  [...listeners[name]].forEach((hear) => hear(event));
const listenTo = (name) => (hear) => {
  listeners[name].add(hear);
  return { remove: () => listeners[name].delete(hear) };
};
let handler;

/** The phone's notification system, with the quirks of the module's native sources. */
export const system = {
  wipe: () =>
    Object.assign(system, {
      /** `undetermined`, `granted` or `denied`. */
      permission: 'undetermined',
      answer: 'granted',
      /** Null in a build without push credentials. A promise can hold it back. */
      token: null,
      isExpoGo: false,
      channels: new Map(),
      scheduled: new Map(),
      shown: [],
      lastTap: null,
    }),

  /** A push or a scheduled request arrives. The open app decides whether it shows. */
  async deliver(request) {
    system.scheduled.delete(request.identifier);
    if (AppState.currentState === 'active') {
      emit('message', { request });
      if (!(await handler.handleNotification({ request })).shouldShowBanner)
        return;
    }
    system.shown.push(request);
  },

  tap(request) {
    system.lastTap = { notification: { request } };
    emit('tap', system.lastTap);
  },

  changeToken(data) {
    system.token = data;
    emit('token', { type: Platform.OS, data });
  },
};

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({
  status:
    isAndroid && system.permission === 'undetermined'
      ? 'denied'
      : system.permission,
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});
export const requestPermissionsAsync = jest.fn(async () => {
  if (system.permission === 'undetermined') system.permission = system.answer;
  return getPermissionsAsync();
});

function refuseInExpoGo() {
  if (system.isExpoGo && isAndroid) throw new Error('Removed from Expo Go');
}

export async function getDevicePushTokenAsync() {
  refuseInExpoGo();
  const token = { type: Platform.OS, data: await system.token };
  if (!token.data) throw new Error('E_REGISTRATION_FAILED');
  setTimeout(() => emit('token', token));
  return token;
}
export function addPushTokenListener(hear) {
  refuseInExpoGo();
  return listenTo('token')(hear);
}
export const unregisterForNotificationsAsync = jest.fn(async () => {
  if (isAndroid && !system.token) throw new Error('E_REGISTRATION_FAILED');
});

export const setNotificationHandler = (given) => (handler = given);
export const addNotificationReceivedListener = listenTo('message');
export const addNotificationResponseReceivedListener = listenTo('tap');
export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => (system.lastTap = null);

export const setNotificationChannelAsync = async (id, channel) =>
  system.channels.set(id, channel);

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { date, channelId } = request.trigger;
  if (isAndroid && !system.channels.has(channelId))
    throw new Error(`No channel ${channelId}`);
  if (!date) return system.deliver(request);
  if (Math.floor(date / 1000) * 1000 > Date.now())
    system.scheduled.set(request.identifier, request);
  else if (isAndroid) system.scheduled.delete(request.identifier);
  else throw new Error('The time interval must be greater than 0');
});
export const getAllScheduledNotificationsAsync = async () => [
  ...system.scheduled.values(),
];
export const cancelScheduledNotificationAsync = async (id) =>
  system.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () =>
  system.scheduled.clear();
export const dismissAllNotificationsAsync = async () => (system.shown = []);
