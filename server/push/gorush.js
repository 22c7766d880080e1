import { alertChannelOf, isRoutine, notificationTagOf } from '../../rules/notices.js';
import { shorten } from '../../rules/text.js';
import { SECOND } from '../../rules/time.js';
import { createGatewayCall } from '../outbox/gateway.js';
import { sendFailure } from '../outbox/sender.js';

// Apple and Google refuse a push of over 4 kB.
const MOST_CHARACTERS = { title: 150, body: 300 };

// Not BadDeviceToken, which Apple also says of a good token when `ios.production` is wrong.
const DEAD_TOKEN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;

const BY_PLATFORM = {
  ios: (notice, { expiresAt }, topic) => ({
    platform: 1,
    topic,
    push_type: 'alert',
    sound: 'default',
    collapse_id: notificationTagOf(notice),
    expiration: Math.ceil(Date.parse(expiresAt) / SECOND),
  }),
  // No `topic` here: on Android it would broadcast the push.
  android: (notice, { secondsLeft }) => ({
    platform: 2,
    android: {
      priority: 'high',
      ttl: `${secondsLeft}s`,
      collapse_key: isRoutine(notice) ? 'status' : undefined,
      notification: { channel_id: alertChannelOf(notice), tag: notificationTagOf(notice) },
    },
  }),
};

export const PUSHED_PLATFORMS = Object.keys(BY_PLATFORM);

/** Returns `push(device, notice, lifetime)`, which resolves with `{isTokenDead}` or throws. */
export function createGorush({ PUSH_GATEWAY_URL, PUSH_IOS_TOPIC }) {
  const call = createGatewayCall(PUSH_GATEWAY_URL.replace(/\/api\/push\/?$/, ''));

  return async function push({ token, platform }, { title, body, ...notice }, lifetime) {
    // One token a request, because Gorush stars out the tokens that it reports on.
    const notification = {
      tokens: [token],
      notif_id: notice.id,
      title: shorten(title, MOST_CHARACTERS.title),
      message: shorten(body, MOST_CHARACTERS.body),
      priority: 'high',
      // expo-notifications hands the app what is under `body`, on both platforms.
      data: { body: notice },
      ...BY_PLATFORM[platform](notice, lifetime, PUSH_IOS_TOPIC),
    };
    const { counts, logs } = await call('/api/push', { notifications: [notification] });

    // Gorush answers 200 whatever became of the push.
    const error = logs?.find(({ type }) => type === 'failed-push')?.error;
    if (DEAD_TOKEN.test(error)) return { isTokenDead: true };
    if (error) throw sendFailure(error.replaceAll(token, ''));
    if (!counts) throw sendFailure(`${platform} is not enabled in Gorush`);
    return { isTokenDead: false };
  };
}
