// Runs the server's tests, or the files named, on a throwaway PostgreSQL cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { findPostgres, startPostgres } from '../testing/postgres.js';
import { installPackages } from './debian.js';

const TESTS = 'server/test';

const args = process.argv.slice(2);
if (!args.some((arg) => arg.endsWith('.js'))) {
  const files = readdirSync(TESTS).filter((file) => file.endsWith('.test.js'));
  args.push(...files.map((file) => `${TESTS}/${file}`));
}

if (!findPostgres()) installPackages('postgresql');
const cluster = await startPostgres();
const tests = spawn(
  process.execPath,
  ['--test', '--test-concurrency=3', '--test-reporter=spec', ...args],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill(signal));
const [exitCode] = await once(tests, 'exit');
await cluster.remove();
process.exitCode = exitCode ?? 1;
