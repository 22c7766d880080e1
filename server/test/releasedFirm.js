import { scratchDatabase } from '../../testing/database.js';
import { signIn } from '../../testing/firm.js';
import {
  copyReleasedDatabase,
  readReleasedPhone,
  RELEASED_BACKUP,
} from '../../testing/released/index.js';
import { startServer } from '../../testing/server.js';
import { restore } from '../backup/restore.js';

/** The first release's firm on today's server, from its `backup` or its SQLite `database`. */
export async function releasedFirm(context, { from = 'backup', environment } = {}) {
  const place = await scratchDatabase(from === 'database' ? '' : undefined);
  await (from === 'database' ? copyReleasedDatabase(place) : restore(place, RELEASED_BACKUP));
  const server = await startServer({ place, environment });
  context.after(() => server.stop().then(place.remove));
  server.advanceClock(Date.parse((await readReleasedPhone()).storedAt) - server.now());
  const [operator, sam] = await Promise.all(
    ['lee', 'sam'].map((name) => signIn(server.url, `${name}@example.com`)),
  );
  return { server, operator, sam, rides: (await operator.get('/reservations')).reservations };
}
