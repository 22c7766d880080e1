// npm runs this after every install in a checkout, where the build can wait, and in its own clone
// when someone installs from a git URL. That install runs no `prepack`, so the build is done here.
import { execSync } from 'node:child_process';
import { existsSync, realpathSync, unlinkSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT, run } from './run.js';

const { INIT_CWD, npm_config_cache, npm_config_global, npm_package_name } = process.env;

const isInside = (folder, path) =>
  [folder, path].every(existsSync) &&
  (realpathSync(path) + sep).startsWith(realpathSync(folder) + sep);

/** With --global, npm can install a link to its clone and then delete the clone (npm/cli#9406). */
function refuseLinkToClone() {
  const installed = join(String(execSync('npm root --global')).trim(), npm_package_name);
  if (!isInside(npm_config_cache, installed)) return;
  unlinkSync(installed);
  console.error('To install globally from git, this version of npm also needs --install-links.');
  process.exit(1);
}

if (!isInside(ROOT, INIT_CWD)) {
  if (npm_config_global) refuseLinkToClone();
  // The outer install's options would reach the build's own, which refuses --allow-scripts
  // (npm/cli#9783) and needs no package compiled.
  const env = {
    npm_config_global: 'false',
    npm_config_allow_scripts: undefined,
    npm_config_ignore_scripts: 'true',
  };
  run('npm run build', { env });
}
