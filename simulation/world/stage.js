import { setImmediate } from 'node:timers/promises';
import FakeTimers from '@sinonjs/fake-timers';
import { sql } from 'kysely';
import { scratchDatabase } from '../../testing/database.js';
import { startServer } from '../../testing/server.js';

const VIRTUAL = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];

/**
 * The real server, reached in memory, with this whole process on a virtual clock. Time moves to the
 * next timer only when everything has come to rest, so a run takes the same course each time.
 * `fill(place)` may put a database there first.
 */
export async function openStage(fill) {
  const clock = FakeTimers.install({ toFake: VIRTUAL, shouldClearNativeTimers: true });
  const place = await scratchDatabase('');
  await fill?.(place);
  let live;
  const server = await startServer({
    place,
    prepare: (app) =>
      app.addHook('onRoute', function findSockets({ url }) {
        if (url === '/live') live = this;
      }),
  });
  // This server is never killed, so waiting for the disk would only slow the run.
  await sql`pragma synchronous = off`.execute(server.db);

  let serving = 0;
  function serve(work) {
    serving += 1;
    return work.finally(() => (serving -= 1));
  }

  // What the server does for a socket is no request, and may take several turns of the event loop.
  async function comeToRest() {
    do await setImmediate();
    while (serving > 0 || process.getActiveResourcesInfo().includes('Immediate'));
  }

  /** Lets time run until the promise settles. */
  async function until(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    await comeToRest();
    while (!isSettled) {
      clock.next();
      await comeToRest();
    }
    return promise;
  }

  return {
    server,
    until,
    pass: (milliseconds) => until(pause(milliseconds)),
    setTime(time) {
      clock.setSystemTime(time);
      server.advanceClock(time - server.now());
    },
    inject: (request) => serve(server.app.inject(request).end()),
    connect: (path) => serve(live.injectWS(path)),
    async close() {
      await server.stop();
      await place.remove();
      clock.uninstall();
    },
  };
}

export const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));
