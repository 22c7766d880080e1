// Bundles the app for both phones, which catches imports that only the web accepts.
import { join } from 'node:path';
import { ROOT, run } from './run.js';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

run(`npx expo export --platform ios --platform android ${bytecode}`, { cwd: join(ROOT, 'app') });
