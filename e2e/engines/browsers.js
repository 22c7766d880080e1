// Debian's Firefox and WebKit, which Playwright can't drive. Each finds its elements by XPath.
import { spawn } from 'node:child_process';
import puppeteer from 'puppeteer-core';
import { Builder } from 'selenium-webdriver';
import { eventually } from '../../testing/outbox.js';
import { freePort } from '../../testing/postgres.js';

const WINDOW = { width: 500, height: 900 };

async function openFirefox() {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: '/usr/bin/firefox-esr',
    defaultViewport: WINDOW,
  });
  const page = await browser.newPage();
  return {
    goto: (url) => page.goto(url),
    evaluate: (script, ...input) => page.evaluate(script, ...input),
    click: (xpath) => page.click(`xpath/${xpath}`),
    type: (xpath, text) => page.type(`xpath/${xpath}`, text),
    close: () => browser.close(),
  };
}

async function openWebKit() {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // In the "C" locale of a bare machine, WebKit reports a language that its own Intl refuses.
  const env = { ...process.env, LC_ALL: 'en_US.UTF-8' };
  const service = spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });
  service.unref();
  process.once('exit', () => service.kill());
  await eventually(() => fetch(`${url}/status`).catch(() => false));
  const driver = await new Builder().usingServer(url).forBrowser('MiniBrowser').build();
  return {
    goto: (address) => driver.get(address),
    evaluate: (script, ...input) => driver.executeScript(script, ...input),
    click: (xpath) => driver.findElement({ xpath }).click(),
    type: (xpath, text) => driver.findElement({ xpath }).sendKeys(text),
    close: () => driver.quit(),
  };
}

export const BROWSERS = { Firefox: openFirefox, WebKit: openWebKit };
