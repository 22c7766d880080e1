// Renders the app's icons and splash from app/assets/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.js';
import { ROOT } from './run.js';

const ASSETS = join(ROOT, 'app/assets');
const AMBER = '#FFC107';
const TEAL = 'radial-gradient(circle at 50% 25%, #16455A, #0B2633 60%, #061720)';

// `share` is how much of the picture's side the mark takes.
const PICTURES = {
  icon: { side: 1024, share: 0.66, ground: TEAL },
  // Android masks this to any shape that holds a circle of 66/108 of its side.
  'adaptive-icon': { side: 1024, share: 0.5 },
  // Android draws only the outline of a notification's icon.
  'notification-icon': { side: 96, share: 0.92, color: 'white' },
  splash: { side: 1024, share: 0.8 },
  favicon: { side: 48, share: 0.82, ground: TEAL, corner: '20%' },
  // For the installed web app, which is masked to a circle of 4/5 of its side.
  '../public/icon-192': { side: 192, share: 0.58, ground: TEAL },
  '../public/icon-512': { side: 512, share: 0.58, ground: TEAL },
};

const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

for (const [name, picture] of Object.entries(PICTURES)) {
  const { side, share, color = AMBER, ground = 'none', corner = 0 } = picture;
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { background: ${ground}; border-radius: ${corner}; }
      svg { width: ${share * side}px; color: ${color}; }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
}
await browser.close();
