import { randomBytes } from 'node:crypto';
import { PUBLIC } from '../../rules/access.js';
import { SECOND } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { within } from '../timeLimit.js';

const ANSWER_WITHIN_MS = 4 * SECOND;
// Anyone may ask, so a good answer stands for a while.
const TRUSTED_MS = SECOND;
// A nearly full disk still takes a small write. This is more than a save needs.
const ROOM_BYTES = 512 * 1024;

/** `GET /health` makes a write, and a large one for each company whose writes failed or hang. */
export default async function healthRoutes(app, { db, log }) {
  const failed = new Set();
  log.onFailure((companyId) => failed.add(companyId));
  let trustedUntil = 0;
  let checking = null;

  /** Two commits, since what is gone by the first may never reach the disk. */
  async function tryWriting(write, bytes) {
    for (const filler of [randomBytes(bytes / 2).toString('hex'), ''])
      await write(({ db }) => db.updateTable('healthCheck').set({ filler }).execute());
  }

  async function check() {
    const doubtful = new Set([...failed, ...log.slowCompanies()]);
    if (doubtful.size === 0 && performance.now() < trustedUntil) return;
    await tryWriting((work) => work({ db }), 2);
    for (const companyId of doubtful) {
      await tryWriting((work) => log.write(companyId, work, { urgent: true }), ROOM_BYTES);
      failed.delete(companyId);
    }
    trustedUntil = performance.now() + TRUSTED_MS;
  }

  app.get('/health', needs(PUBLIC), async (request, reply) => {
    try {
      checking ??= within(ANSWER_WITHIN_MS, check()).finally(() => (checking = null));
      await checking;
      return { status: 'ready' };
    } catch (err) {
      request.log.error({ err }, 'The health check could not write');
      return reply.code(503).send({ status: 'failing' });
    }
  });
}
