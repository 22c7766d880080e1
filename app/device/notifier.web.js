import { notificationTagOf } from '../../rules/notices';
import { chime } from './chime.web';

// Plain HTTP has neither of these, and a tab of an iPhone's Safari has no notifications.
const { serviceWorker } = navigator;
const isSupported = window.isSecureContext && 'Notification' in window;

const tapHandlers = new Set();
const pageNotifications = new Set();
const tap = (notice) => tapHandlers.forEach((handler) => handler(notice));
serviceWorker?.addEventListener('message', ({ data }) => data.tapped && tap(data.tapped));

/** For the moments before the service worker is installed. Android's Chrome refuses this. */
function showFromPage(title, options) {
  const notification = new Notification(title, options);
  pageNotifications.add(notification);
  notification.onclose = () => pageNotifications.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tap(options.data);
  };
}

const nothingToStop = () => () => {};

export const notifier = {
  async permission() {
    if (!isSupported) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  // Browsers ignore, or hold against the site, a question that doesn't follow a click.
  async ask() {
    if (isSupported && navigator.userActivation?.isActive) await Notification.requestPermission();
  },

  // A page can't open the browser's settings, and Gorush can't reach a browser.
  openSettings() {},
  device: async () => null,
  onNewDevice: nothingToStop,
  onPush: nothingToStop,

  async show({ title, body, ...notice }) {
    const options = { body, tag: notificationTagOf(notice), data: notice };
    const registration = await serviceWorker?.getRegistration();
    if (registration?.active) await registration.showNotification(title, options);
    else showFromPage(title, options);
  },

  nudge: chime,

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },

  async forget() {
    const registration = isSupported ? await serviceWorker?.getRegistration() : null;
    const shown = (await registration?.getNotifications()) ?? [];
    for (const notification of [...shown, ...pageNotifications]) notification.close();
  },
};
