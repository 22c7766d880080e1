import { SECOND } from '../../rules/time.js';

const SWEEP_EVERY_MS = 50;
const LONGEST_WAIT_MS = 5 * SECOND;

/** Lets calls under way finish when the app closes, without waiting on kept-alive connections. */
export function drainOnClose(app) {
  app.addHook('preClose', async () => {
    const { server } = app;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_EVERY_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_WAIT_MS).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
