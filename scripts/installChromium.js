import { findChromium } from './chromium.js';
import { installPackages, isRootOnDebian } from './debian.js';
import { run } from './run.js';

const FONTS = 'fonts-roboto-unhinted fonts-noto-core fonts-noto-cjk fonts-noto-color-emoji';

if (!findChromium()) {
  console.log('Installing Chromium for the browser tests.');
  if (isRootOnDebian) installPackages(`chromium ${FONTS}`);
  else run('npx playwright install chromium');
}
