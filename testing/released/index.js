// Data as released versions wrote it, a folder for each format. Never write these files again.
//
// Format 1, by commit 874dd90, is one firm on 2027-03-10: lee@ (operator), kim@, sam@ and
// dana@example.com, six rides, five customers and a part-paid invoice. `phone.json` is the storage
// of Sam's phone, which lost its signal with a "seen", two taps and a report on ride 1002 unsent.
// `invoice.html` is the page that the invoice's customer got.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { sqliteFileIn } from '../../server/db/sqlite.js';

const pathOf = (name) => fileURLToPath(new URL(`1/${name}`, import.meta.url));

export const RELEASED_BACKUP = pathOf('firm.backup');

export const readReleasedPhone = async () => JSON.parse(await readFile(pathOf('phone.json')));

export const readReleasedInvoicePage = () => readFile(pathOf('invoice.html'), 'utf8');

export const copyReleasedDatabase = async ({ dataDirectory }) =>
  writeFile(sqliteFileIn(dataDirectory), gunzipSync(await readFile(pathOf('dispatch.sqlite.gz'))));
