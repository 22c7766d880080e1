// Writers on a test's server, and notes for them to write.
import { after } from 'node:test';
import { openDatabase } from '../db/index.js';
import { readPage } from '../log/pages.js';
import { createLog } from '../log/writer.js';
import { serverForFile } from './fixture.js';

const databases = [];
after(() => Promise.all(databases.map((database) => database.close())));
export const server = await serverForFile();

/** A writer with a connection of its own, as each server has. */
export async function openLog() {
  databases.push(await openDatabase(server.place));
  return createLog({ database: databases.at(-1), now: server.now });
}

export const log = await openLog();
export const [database] = databases;
export const URGENT = { urgent: true };
export const upTo = (length) => Array.from({ length }, (_, index) => index + 1);
export const note =
  (label) =>
  ({ append }) =>
    append({ kind: 'note', label });

/** A new company's id, its stored `[seq, label]` pairs, and how many entries each commit held. */
export async function newCompany() {
  const { id } = (await server.addFirm()).company;
  const commits = [];
  log.onCommit((companyId, written) => {
    if (companyId === id && written) commits.push(written.page.entries.length);
  });
  async function stored() {
    const { entries } = await readPage(server.db, { companyId: id, after: 0, upTo: 1000 });
    return entries.map(({ seq, label }) => [seq, label]);
  }
  return { id, commits, stored };
}
