import { readFile } from 'node:fs/promises';
import { DRIVER_STEPS } from '../rules/status.js';
import { rowsOfCsv } from '../testing/files.js';
import { button, DESKTOP, expect, shown, test } from './fixtures.js';

const RIDES = `Conf#;Journey date;Who;Pick Up;Drop-Off;Pax;Chauffeur;Total
71;12/06/2030 18:15;Zoë Núñez;1 Main St;JFK Terminal 4;2;Sam Whitaker;$135.00
72;12/06/2030 19:00;Orchid & Vine;Pier 88;Newark;0;;`;

test('a firm imports its rides from a preview, and exports them once they are driven', async ({
  firm,
  open,
}) => {
  const page = await open(firm.operator, DESKTOP, 'settings');
  await shown(page, 'Import', { exact: true }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name: 'rides.csv', mimeType: 'text/csv', buffer: Buffer.from(RIDES) });
  await expect(shown(page, 'These columns aren’t imported: Who.')).toBeVisible();
  await button(page, 'Who: Don’t import').click();
  await page.getByRole('menuitem', { name: 'Passenger', exact: true }).click();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(shown(page, 'Row 2 · Wed, Jun 12, 6:15 PM · Zoë Núñez')).toBeVisible();
  await expect(shown(page, 'Row 3 · Passengers:', { exact: true })).toBeVisible();
  await button(page, 'Import 1 row').dblclick();
  await expect(shown(page, '1 row imported')).toBeVisible();
  await button(page, 'Open Rides').click();
  await expect(shown(page, 'Zoë Núñez', { exact: true })).toBeVisible();

  const [ride] = (await firm.sam.get('/reservations')).reservations;
  for (const step of DRIVER_STEPS) await firm.sam.setStatus(ride, step);
  await page.goto('export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download Rides').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Rides 2030-06-01 2030-06-30.csv');
  expect(rowsOfCsv(await readFile(await download.path()))).toMatchObject([
    { Customer: 'Zoë Núñez', Status: 'Completed', Price: '135.00', Reference: '71' },
  ]);
});
