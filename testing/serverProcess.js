import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * `limo-dispatch serve` as a process of its own. `cli` is the path of its script. Resolves once it
 * listens, with its address and, on an empty database, the token of its set-up link.
 */
export async function spawnServer(
  cli,
  { dataDirectory, databaseUrl = '' },
  { port = 0, environment } = {},
) {
  const child = spawn(process.execPath, [cli, 'serve', '--port', port, '--data', dataDirectory], {
    env: { ...process.env, LOG_LEVEL: 'error', DATABASE_URL: databaseUrl, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const greeting = String(await Promise.race([once(child.stdout, 'data'), exit]));
  const url = /running at (\S+)\/app\//.exec(greeting)?.[1];
  if (!url) throw new Error(`The server did not start: ${greeting}`);

  return {
    url,
    child,
    setupLink: /\S+token=\S+/.exec(greeting)?.[0],
    setupToken: /token=(\S+)/.exec(greeting)?.[1],
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
