import { SECOND } from '../../../rules/time.js';
import { openLiveLink } from './liveLink.js';
import { createRetry, every } from './timing.js';

const POLL_MS = 15 * SECOND;
const TOKEN_REFUSED = 4401;

/**
 * Follows the company's log, by socket or, while that is down, by polling. `onNewLog` is called
 * with the first cursor and after each reset: whatever was loaded before then can't be trusted.
 */
export function createFeed({
  authorization,
  openSocket,
  clock,
  languageTag,
  isOffline,
  savesData,
  onLive,
  onNewLog,
  onFrame,
}) {
  const retry = createRetry(clock, connect);
  const stopPolling = every(clock, POLL_MS, () => (isLive && !isOffline()) || poll());
  let cursor = null;
  let attempts = 0;
  let closeLink = null;
  let isLive = false;
  let isStopped = false;

  function setLive(value) {
    if (isLive === value) return;
    isLive = value;
    onLive(value);
  }

  function apply(frame) {
    const startsOver = !cursor || frame.type === 'reset';
    cursor = frame.cursor;
    if (!startsOver) return onFrame(frame);
    onNewLog();
    connect();
  }

  async function poll() {
    const since = cursor;
    const frame = await authorization
      .request({ url: '/changes', params: { since } })
      .catch(() => null);
    // An answer that another frame has overtaken would bring back what that one replaced.
    if (!frame || since !== cursor || isStopped) return;
    apply(frame);
    if (frame.more) await poll();
  }

  function disconnect() {
    attempts += 1;
    closeLink?.();
    closeLink = null;
    setLive(false);
  }

  async function connect() {
    if (isStopped) return;
    disconnect();
    const attempt = attempts;
    // The first cursor comes by HTTP, which works where sockets are blocked, and connects again.
    const token = await (cursor ? authorization.accessToken() : poll()).catch(() => null);
    if (attempt !== attempts) return;
    if (!token) return retry.schedule();

    closeLink = openLiveLink({
      openSocket,
      clock,
      baseURL: authorization.baseURL,
      compress: savesData(),
      hello: { token, since: cursor, language: languageTag() },
      onFrame(frame) {
        retry.reset();
        // Only a request's answer ends "Offline", and sends the waiting taps.
        if (!isLive && isOffline()) poll();
        setLive(true);
        apply(frame);
      },
      onDown(code) {
        if (code === TOKEN_REFUSED) authorization.discard(token);
        // This also finds out whether the app is offline or only the socket is down.
        if (isLive) poll();
        disconnect();
        retry.schedule();
      },
    });
  }

  return {
    connect,
    cursor: () => cursor,
    /** Catches up now: after a sleep or a change of network the socket may be dead unawares. */
    wake() {
      if (cursor) poll();
      if (!isLive) connect();
    },
    stop() {
      isStopped = true;
      stopPolling();
      retry.reset();
      disconnect();
    },
  };
}
