// Runs a driver's flow in Firefox, and in WebKit, the engine of every browser on an iPhone.
import { installPackages } from './debian.js';
import { run, succeeds } from './run.js';

const PACKAGES = 'firefox-esr webkit2gtk-driver xvfb xauth locales-all fonts-roboto-unhinted';

if (!succeeds(`dpkg --status ${PACKAGES}`, { stdio: 'ignore' })) installPackages(PACKAGES);
run('xvfb-run --auto-servernum node --test --test-reporter=spec e2e/engines/driver.js');
