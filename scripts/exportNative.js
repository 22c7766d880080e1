// Bundles the app for both phones, which catches imports and syntax that only the web accepts.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

// A file there that has a `.web.js` twin is the phone's empty stand-in for it.
const isWebOnly = (source) =>
  source.startsWith('/app/screens/office/') &&
  !existsSync(join(ROOT, source.replace(/js$/, 'web.js')));

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

run(`npx expo export --platform ios --platform android --source-maps ${bytecode}`, {
  cwd: join(ROOT, 'app'),
});

const exported = (path) => JSON.parse(readFileSync(join(ROOT, 'app/dist', path), 'utf8'));

for (const [platform, { bundle }] of Object.entries(exported('metadata.json').fileMetadata)) {
  const { sources } = exported(`${bundle}.map`);
  assert(sources.includes('/app/App.js'), 'The source map names its files in an unknown way');
  const strays = sources.filter(isWebOnly);
  assert.deepEqual(strays, [], `The ${platform} bundle holds web-only code: ${strays}`);
}
