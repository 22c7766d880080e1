import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The Chrome or Chromium on this machine, or undefined. CHROME_PATH names one elsewhere. */
export const findChromium = () =>
  [
    process.env.CHROME_PATH,
    ...process.env.PATH.split(delimiter).flatMap((folder) =>
      COMMANDS.map((name) => join(folder, name)),
    ),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));
