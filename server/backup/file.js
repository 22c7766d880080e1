// A backup is gzipped lines of JSON: a header, batches of `{table, columns, rows}`, and an end mark.
import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as pipeStreams, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { moveIntoPlace } from '../files.js';
import { randomToken } from '../secrets.js';

const FORMAT = 'limo-dispatch backup';
const END = 'end';
const ZLIB_OPTIONS = { level: 3, chunkSize: 1024 * 1024 };

const lineOf = (record) => `${JSON.stringify(record)}\n`;

const damaged = () => new Error('The file is damaged, or is not a Limo Dispatch backup.');

const explained = (error) =>
  error instanceof SyntaxError || error.code?.startsWith('Z_') ? damaged() : error;

async function* recordsIn(file) {
  try {
    const stages = [createReadStream(file), createGunzip(ZLIB_OPTIONS), split('\n', JSON.parse)];
    // A failed stage also fails the reading of the last one.
    yield* pipeStreams(stages, () => {});
  } catch (error) {
    throw explained(error);
  }
}

export async function readHeader(file) {
  const records = recordsIn(file);
  const { value: header } = await records.next();
  await records.return();
  if (header?.format !== FORMAT) throw damaged();
  return header;
}

/** Reads the whole file against gzip's checksum and length. */
export async function checkIntact(file) {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  await pipeline(createReadStream(file), createGunzip(ZLIB_OPTIONS), nowhere).catch((error) => {
    throw explained(error);
  });
}

export async function* readBatches(file) {
  let record;
  for await (record of recordsIn(file)) if (record.table) yield record;
  if (record !== END) throw damaged();
}

/** A slip of the hand must not write over the database, or anything else but an earlier backup. */
async function checkWritable(file) {
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found) return;
  if (found.isFile() && (found.size === 0 || (await readHeader(file).catch(() => false)))) return;
  throw new Error('Something that is not a backup already has that name.');
}

/** The file appears only once it is whole and on disk. */
export async function writeBackup(file, header, batches) {
  async function* linesOfBackup() {
    yield lineOf({ format: FORMAT, ...header });
    for await (const batch of batches) yield lineOf(batch);
    yield lineOf(END);
  }

  await checkWritable(file);
  const partial = `${file}.${randomToken(6)}.partial`;
  const lines = linesOfBackup();
  try {
    const output = createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true });
    await pipeline(lines, createGzip(ZLIB_OPTIONS), output);
    await moveIntoPlace(partial, file);
  } finally {
    await lines.return();
    await rm(partial, { force: true });
  }
}
