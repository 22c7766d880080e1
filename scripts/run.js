import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Nothing that builds or tests the product calls Expo's or Sentry's servers.
export const QUIET_TOOLS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  SENTRYCLI_SKIP_DOWNLOAD: '1',
};

/** Whether a shell command, run from the project's root, succeeds. */
export function succeeds(command, { env, ...options } = {}) {
  const environment = { ...process.env, ...QUIET_TOOLS, ...env };
  return (
    spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit', env: environment, ...options })
      .status === 0
  );
}

/** Runs a shell command, and ends the script if it fails. */
export function run(command, options) {
  if (succeeds(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}
