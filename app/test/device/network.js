// The phone reaches the server through a relay on loopback, which a test can cut.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import WebSocket from 'ws';

globalThis.WebSocket = WebSocket;

const connections = new Set();
const listeners = new Set();
let isConnected = true;
let serverPort;

const relay = createServer((phone) => {
  if (!isConnected) return phone.destroy();
  connections.add(phone);
  pipeline(phone, connect(serverPort, '127.0.0.1'), phone, () => connections.delete(phone));
});

function setConnected(connected) {
  isConnected = connected;
  if (!connected) connections.forEach((connection) => connection.destroy());
  listeners.forEach((listener) => listener({ isConnected }));
}

export const network = {
  /** The server's address, as the phone knows it. */
  url: () => `http://127.0.0.1:${relay.address().port}`,
  leadTo(serverUrl) {
    serverPort = new URL(serverUrl).port;
    setConnected(true);
  },
  cut: () => setConnected(false),
  restore: () => setConnected(true),
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  network.cut();
  relay.close();
});
