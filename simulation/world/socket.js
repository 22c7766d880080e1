import { createTurns } from '../../app/services/sync/timing.js';

const ABNORMAL_CLOSE = 1006;

/** A WebSocket to the real server. As over TCP, messages come late but in order, or stop for good. */
export function openSocket(stage, network, path) {
  let serverEnd;
  let isOpen = false;
  let isSilent = false;

  function direction() {
    const inTurn = createTurns();
    return (arrive) => inTurn(() => network.latency().then(() => isSilent || arrive()));
  }
  const [up, down] = [direction(), direction()];

  function hangUp() {
    isSilent = true;
    network.sockets.delete(line);
    serverEnd?.terminate();
  }

  const line = {
    goSilent: () => (isSilent = true),
    cut(code = ABNORMAL_CLOSE) {
      hangUp();
      socket.onclose?.({ code });
    },
  };

  const socket = {
    send(text) {
      if (!isOpen) throw new Error('The socket is still connecting');
      up(() => serverEnd.send(network.tamper({ url: path, body: text }).body));
    },
    close: hangUp,
  };

  network.sockets.add(line);
  up(async () => {
    if (!network.hasSignal || !network.carriesSockets) return line.cut();
    serverEnd = await stage.connect(path);
    serverEnd.on('message', (data) => down(() => socket.onmessage?.({ data: String(data) })));
    serverEnd.on('close', (code) => down(() => line.cut(code)));
    down(() => {
      isOpen = true;
      socket.onopen?.();
    });
  });
  return socket;
}
