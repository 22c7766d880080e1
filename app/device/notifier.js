// The phone's notifications. Each function that takes a handler returns how to stop.
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { ALERT_CHANNELS, alertChannelOf, notificationTagOf } from '../../rules/notices';

const noticeIn = ({ request: { content } }) => ({
  title: content.title,
  body: content.body,
  ...content.data,
});

const deviceFrom = ({ data }) => ({ token: data, platform: Platform.OS });

export const notifier = {
  permission: async () => (await Notifications.getPermissionsAsync()).status,

  /** The system shows its question only while it is still open. */
  async ask(channelNameOf) {
    // Android asks only once a channel exists.
    for (const id of Platform.OS === 'android' ? ALERT_CHANNELS : []) {
      await Notifications.setNotificationChannelAsync(id, {
        name: channelNameOf(id),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  openSettings,

  device: async () => deviceFrom(await Notifications.getDevicePushTokenAsync()),

  onNewDevice(handler) {
    const listening = Notifications.addPushTokenListener((token) => handler(deviceFrom(token)));
    return () => listening.remove();
  },

  show: ({ title, body, ...notice }) =>
    Notifications.scheduleNotificationAsync({
      identifier: notificationTagOf(notice),
      content: { title, body, data: notice, sound: true },
      trigger: { channelId: alertChannelOf(notice) },
    }),

  nudge: () => Vibration.vibrate(),

  /** A push that finds the app in front goes to `handler` instead of the screen. */
  onPush(handler) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isOwn = notification.request.trigger?.type !== 'push';
        if (!isOwn) handler(noticeIn(notification));
        return {
          shouldShowBanner: isOwn,
          shouldShowList: isOwn,
          shouldPlaySound: isOwn,
          shouldSetBadge: false,
        };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  /** Also gives the tap that launched the app. */
  onTap(handler) {
    function take({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(noticeIn(notification));
    }
    const listening = Notifications.addNotificationResponseReceivedListener(take);
    const launching = Notifications.getLastNotificationResponse();
    if (launching) take(launching);
    return () => listening.remove();
  },

  /** Gives up the token too, since a sign-out without signal can't tell the server. */
  forget: () =>
    Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]),
};
