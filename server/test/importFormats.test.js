import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeWorkbook from 'write-excel-file/node';
import { createColumnMatcher } from '../../rules/files/columns.js';
import { countsOf, importFile, sendFile } from '../../testing/files.js';
import { readTable } from '../import/readTable.js';
import { serverForFile } from './fixture.js';

const server = await serverForFile();

const fieldsOf = createColumnMatcher('rides', () => []);

async function cellsIn(file) {
  const { headers, rows, refusal } = await readTable(Buffer.from(file), fieldsOf);
  return refusal?.key ?? [headers, ...rows.map(({ cells }) => cells)];
}

test('a file as people save it holds the same table as a clean one', async () => {
  const table = [
    ['Client', 'PU Date', 'PU Time', 'Pax', 'From'],
    ['José Peña', '2041-05-06 00:00', '06:15', '2', '1 Main St, Rye'],
  ];
  const text = (separator, end = '\n') =>
    table
      .map(
        (cells) =>
          cells.map((cell) => (cell.includes(',') ? `"${cell}"` : cell)).join(separator) + end,
      )
      .join('');
  const date = (value, format) => ({ value: new Date(value), format });
  const sheet = [
    ['Spring'],
    [],
    table[0],
    [
      'José Peña',
      date('2041-05-06', 'dd/mm/yyyy'),
      { value: 0.2604166666, format: 'h:mm' },
      2,
      '1 Main St, Rye',
    ],
  ];
  const files = [
    `\ufeffsep=;\r\nBookings, "spring";;;;\r\n\r\n${text(';', '\r\n')};;;;\r\n`,
    `Spring\n${text(', ')}   \n`,
    text(',', '\r').normalize('NFD'),
    iconv.encode(text(';'), 'windows-1252'),
    iconv.encode(text('\t', '\r\n'), 'utf-16'),
    await writeWorkbook([
      { sheet: 'About', data: [['Made by', 'us']] },
      { sheet: 'Rides', data: sheet },
    ]).toBuffer(),
  ];
  for (const file of files) assert.deepEqual(await cellsIn(file), table);
});

test('in a workbook, a missing time isn’t midnight and a third decimal isn’t thousands', async () => {
  const { operator } = await server.addFirm({ country: 'ES' });
  const day = { value: new Date('2041-05-06'), format: 'dd/mm/yyyy' };
  const file = await writeWorkbook([
    ['Fecha', 'Hora', 'Origen', 'Destino', 'Cliente', 'Precio'],
    [day, '00:00', 'A', 'B', 'Ana', 136.5],
    [day, null, 'A', 'B', 'Eva', 90],
    [day, '09:00', 'A', 'B', 'Luz', 136.125],
  ]).toBuffer();
  const report = await importFile(operator, 'rides?preview=true', file);
  assert.deepEqual(countsOf(report), [1, 0, ['3 pickupAt', '4 price']]);
});

test('empty lines never cut a long file short', async () => {
  const fieldsOf = createColumnMatcher('customers', () => []);
  const read = (gap, last) =>
    readTable(Buffer.from(`Name,Phone\nZoë,1\n${',\n'.repeat(gap)}${last}`), fieldsOf);
  assert.deepEqual((await read(60_000, 'Ann,2')).rows[1], { row: 60_003, cells: ['Ann', '2'] });
  assert.equal((await read(110_000, '')).rows.length, 1);
  assert.equal((await read(110_000, 'Ann,2')).refusal.code, 'too_large');
});

test('what is no table, or is past a limit, is refused with its cause', async () => {
  const bomb = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(200_000) }));
  bomb.writeUInt32LE(160_000_000, bomb.indexOf('PK\x01\x02') + 24);
  const causes = [
    ['Dear Jo\nPlease find the rides attached.', 'noTable'],
    [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'noTable'],
    [zipSync({ 'word/document.xml': new Uint8Array(9) }), 'noTable'],
    ['Client,From\n"Ada,A\nBo,B', 'openQuote'],
    [`Client,From\n${'Ada,A\n'.repeat(50_001)}`, 'tooLong'],
    ['Client,'.repeat(300), 'tooWide'],
    [bomb, 'huge'],
  ];
  for (const [file, cause] of causes) assert.equal(await cellsIn(file), `files.refused.${cause}`);
  const { operator } = await server.addFirm();
  const tooBig = await sendFile(operator, 'rides', Buffer.alloc(21 * 2 ** 20, 'a'));
  assert.deepEqual(
    [tooBig.status, tooBig.body.message],
    [413, 'The file is over 20 MB. Split it, and import each part.'],
  );
});
