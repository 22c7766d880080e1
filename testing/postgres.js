import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** The folder with PostgreSQL's server programs: Debian's, else one on the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).reverse() : [];
  return [
    ...versions.map((version) => join(DEBIAN_FOLDER, version, 'bin')),
    ...process.env.PATH.split(':'),
  ].find((folder) => existsSync(join(folder, 'initdb')));
}

/** A loopback port that nothing listens on. */
export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const idOf = async (kind) => Number((await run('id', [kind, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throwaway PostgreSQL cluster on loopback. `crash()` stops it with no checkpoint. */
export async function startPostgres({ fsync = 'off' } = {}) {
  const owner = await clusterOwner();
  const folder = await mkdtemp(join(tmpdir(), 'limo-dispatch-postgres-'));
  const password = randomUUID();
  await writeFile(join(folder, 'password'), password);
  for (const path of [folder, join(folder, 'password')]) await chown(path, owner.uid, owner.gid);

  const program = (name, ...args) =>
    run(join(findPostgres(), name), ['--pgdata=data', ...args], { ...owner, cwd: folder });
  await program(
    'initdb',
    ...['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'],
    ...['--encoding=UTF8', '--no-locale', '--no-sync'],
  );

  const port = await freePort();
  // Without fsync a commit still outlives PostgreSQL, though not the machine.
  const options = `-h 127.0.0.1 -p ${port} -k "" -c fsync=${fsync} -c max_connections=300`;
  const start = () => program('pg_ctl', 'start', '--log=log', `--options=${options}`);
  const crash = () => program('pg_ctl', 'stop', '--mode=immediate');
  await start();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rm(folder, { recursive: true, force: true })),
  };
}
