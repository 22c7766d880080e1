import { randomUUID } from 'node:crypto';
import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { HOUR, SECOND } from '../../rules/time.js';
import { openKysely } from './transactions.js';

const CHANNEL = 'limo_dispatch';
const RELISTEN_MS = 1000;

/** The advisory lock that running servers share, and that a restore needs for itself. */
export const IN_USE_LOCK = 0x4c494d4f;

/** How long one statement of a migration, backup or restore may take. */
export const LONG_STATEMENT_MS = HOUR;

const timeLimits = (statementMs) => ({
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  statement_timeout: statementMs,
  // For a connection that has gone silent. Only in pipeline mode does pg then close it.
  query_timeout: statementMs + SECOND,
  pipeline: true,
  // A server that freezes or drops off the network must not keep a company locked for the others.
  idle_in_transaction_session_timeout: statementMs,
});

// A lost connection also fails the query that was using it, which is where it gets reported.
// A lost announcement costs at most a second, since every server polls the log as well.
const ignore = () => {};

const types = {
  getTypeParser: (oid, format) =>
    oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format),
};

export function openPostgres(connectionString, statementMs = 10 * SECOND) {
  const options = { connectionString, types, ...timeLimits(statementMs) };
  const pool = new pg.Pool(options)
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  const dialect = new PostgresDialect({ pool });
  const kysely = openKysely(dialect, { rowsPerStatement: 200, queriesAtOnce: Infinity });
  const ownName = randomUUID();
  let listener;
  let closed = false;

  function onAnnouncement(handler) {
    if (closed) return;
    const client = new pg.Client(options)
      .on('error', ignore)
      .on('notification', ({ payload }) => {
        const [companyId, sender] = payload.split(' ');
        if (sender !== ownName) handler(companyId);
      })
      .once('end', () => setTimeout(onAnnouncement, RELISTEN_MS, handler).unref());
    listener = client;
    client
      .connect()
      .then(() => client.query(`select pg_advisory_lock_shared(${IN_USE_LOCK}); listen ${CHANNEL}`))
      .catch(() => client.end());
  }

  return {
    ...kysely,
    // Byte order, as in SQLite, so that ranges of words and times sort alike on both.
    schemaWords: { text: sql`text collate "C"`, keyedOnly: sql`` },
    announce: (companyId) =>
      pool.query('select pg_notify($1, $2)', [CHANNEL, `${companyId} ${ownName}`]).catch(ignore),
    onAnnouncement,
    async close() {
      closed = true;
      await Promise.all([listener?.end(), kysely.close()]);
    },
  };
}
