// The command line, run as real processes.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { scratchDatabase } from '../../testing/database.js';
import { spawnServer } from '../../testing/serverProcess.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Runs a command to its end, and resolves with `{exitCode, stdout, stderr}`. */
export const runCommand = ({ dataDirectory, databaseUrl }, args, { input, environment } = {}) =>
  new Promise((resolve) => {
    const env = { ...process.env, DATABASE_URL: databaseUrl, ...environment };
    const child = execFile(
      process.execPath,
      [CLI, ...args, '--data', dataDirectory],
      { env, timeout: 60_000 },
      (_, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });

/** An empty database, and `serve()` to start servers on it. All are gone when the test ends. */
export async function installation(t, postgresUrl) {
  const place = await scratchDatabase(postgresUrl);
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await place.remove();
  });
  return {
    ...place,
    async serve(options) {
      const server = await spawnServer(CLI, place, options);
      servers.push(server);
      return server;
    },
  };
}

/** One line that says why: no stack, and nothing else. */
export function assertFailed({ exitCode, stderr }, reason) {
  assert.match(stderr, reason);
  assert.deepEqual(
    { exitCode, lines: stderr.trim().split('\n').length },
    { exitCode: 1, lines: 1 },
  );
}
