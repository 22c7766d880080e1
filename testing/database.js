import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for one test's data: SQLite, or a new database on `postgresUrl`'s server. */
export async function scratchDatabase(postgresUrl = process.env.TEST_DATABASE_URL) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'limo-dispatch-'));
  const removeFolder = () => rm(dataDirectory, { recursive: true, force: true });
  if (!postgresUrl) return { dataDirectory, databaseUrl: '', remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  return {
    dataDirectory,
    databaseUrl: new URL(`/${name}`, postgresUrl).href,
    remove: () =>
      Promise.all([removeFolder(), administer(postgresUrl, `drop database ${name} with (force)`)]),
  };
}
