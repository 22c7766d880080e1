import { buildApp } from '../server/app.js';
import { createLink, HANDED_LINK_MS } from '../server/auth/links.js';
import { openDatabase } from '../server/db/index.js';
import { readSettings } from '../server/settings.js';
import { scratchDatabase } from './database.js';
import { caller, setUpFirm } from './firm.js';

/**
 * The real server, in this process, on a free loopback port. `environment` holds its settings,
 * `place` is a database to share or reopen, and `prepare(app)` runs before routes are added.
 */
export async function startServer({ environment, place, port = 0, logStream, prepare } = {}) {
  const scratch = place ?? (await scratchDatabase());
  const database = await openDatabase(scratch);
  let clockOffset = 0;
  const now = () => Date.now() + clockOffset;
  const settings = readSettings({ LOG_LEVEL: 'error', ...environment });
  const app = await buildApp({ database, settings, now, logStream, prepare });
  const url = await app.listen({ host: '127.0.0.1', port });
  const newSetupToken = async () =>
    (await createLink(database.db, null, now(), HANDED_LINK_MS)).token;

  return {
    url,
    app,
    now,
    db: database.db,
    place: scratch,
    visitor: caller(url),
    advanceClock(milliseconds) {
      clockOffset += milliseconds;
    },
    newSetupToken,
    addFirm: async (details) => setUpFirm(url, await newSetupToken(), details),
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.close();
      if (!place) await scratch.remove();
    },
  };
}
