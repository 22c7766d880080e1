// expo-notifications, and the system's tray behind it.
import { act } from '@testing-library/react-native';
import { AppState, Platform, Vibration } from 'react-native';

Vibration.vibrate = jest.fn();

const tokenListeners = new Set();
const tapListeners = new Set();
let handler;
let lastTap;

const listening = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** An app in front decides for itself what shows. Otherwise the system shows everything. */
async function arrive(request) {
  if (AppState.currentState === 'active') {
    const behavior = await handler?.handleNotification({ request });
    if (!behavior?.shouldShowBanner) return;
  }
  tray.banners.push(request.content.title);
  tray.showing.set(request.identifier, request);
}

/**
 * `banners` has the title of each notification as it appeared, and `showing` those still there.
 * `answer` is what the member says when asked, and with no `token` the build has no push keys.
 */
export const tray = {
  /** Takes what the server sent to Gorush. */
  receivePush: ({ title, message, data, collapse_id, android }) =>
    arrive({
      identifier: collapse_id ?? android.notification.tag,
      content: { title, body: message, data: data.body },
      trigger: { type: 'push' },
    }),

  tap(title) {
    const request = [...tray.showing.values()].find(({ content }) => content.title.match(title));
    tray.showing.delete(request.identifier);
    const tap = { notification: { request } };
    lastTap = tap;
    act(() => tapListeners.forEach((listener) => listener(tap)));
  },
};

beforeEach(() => {
  lastTap = null;
  Object.assign(tray, {
    status: 'undetermined',
    answer: 'granted',
    token: 'this-phone',
    channels: new Set(),
    banners: [],
    showing: new Map(),
  });
});

export const AndroidImportance = { HIGH: 6 };

export const setNotificationChannelAsync = async (id) => tray.channels.add(id);

export const getPermissionsAsync = async () => ({ status: tray.status });

export async function requestPermissionsAsync() {
  const canAsk = Platform.OS === 'ios' || tray.channels.size > 0;
  if (canAsk && tray.status === 'undetermined') tray.status = tray.answer;
  return getPermissionsAsync();
}

export const getDevicePushTokenAsync = jest.fn(async () => {
  if (!tray.token) throw Object.assign(new Error('No Firebase'), { code: 'E_REGISTRATION_FAILED' });
  const token = { type: Platform.OS, data: tray.token };
  tokenListeners.forEach((listener) => listener(token));
  return token;
});

export const unregisterForNotificationsAsync = jest.fn(async () => {});

export const addPushTokenListener = listening(tokenListeners);

export function setNotificationHandler(given) {
  handler = given;
}

export const scheduleNotificationAsync = ({ trigger, ...request }) =>
  arrive({ ...request, trigger: Platform.OS === 'ios' ? null : { type: 'channel', ...trigger } });

export const dismissAllNotificationsAsync = async () => tray.showing.clear();

export const addNotificationResponseReceivedListener = listening(tapListeners);

export const getLastNotificationResponse = () => lastTap;

export function clearLastNotificationResponse() {
  lastTap = null;
}
