import { SECOND } from '../../../rules/time.js';
import { every } from './timing.js';

const HEARTBEAT_MS = 10 * SECOND;
const PING = JSON.stringify({ type: 'ping' });

/**
 * One socket to /live. A dead one may not report a close for many minutes, so a heartbeat that
 * gets no answer also calls `onDown`. Returns a function that closes it without calling back.
 */
export function openLiveLink({ openSocket, clock, baseURL, compress, hello, onFrame, onDown }) {
  const socket = openSocket(
    `${baseURL.replace(/^http/, 'ws')}/live${compress ? '?compress=true' : ''}`,
  );
  let hasHeard = false;

  const stopHeartbeat = every(clock, HEARTBEAT_MS, () => {
    if (!hasHeard) return goDown();
    hasHeard = false;
    socket.send(PING);
  });

  function close() {
    stopHeartbeat();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function goDown(event) {
    close();
    onDown(event?.code);
  }

  socket.onopen = () => socket.send(JSON.stringify({ type: 'hello', ...hello }));
  socket.onmessage = ({ data }) => {
    hasHeard = true;
    const message = JSON.parse(data);
    if (message.cursor) onFrame(message);
  };
  socket.onclose = goDown;
  // A close always follows an error.
  socket.onerror = () => {};
  return close;
}
