import { defineConfig } from '@playwright/test';
import { setClockToNoon } from './e2e/clock.js';
import { findChromium } from './scripts/chromium.js';

setClockToNoon();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    // Emulating a GPU would take a large share of a small machine.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    // Storing the whole app takes each browser a while, so the tests that need it ask for it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
  },
});
