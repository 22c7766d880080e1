import { habitsOf } from '../countryHabits.js';
import { accepted } from '../http/refusals.js';
import { writeLot } from '../log/lots.js';
import { customerImport, driverImport } from './people.js';
import { readFile } from './readFile.js';
import { rideImport } from './rides.js';

/**
 * Each kind of file has `compare(records, context)`, which marks the records that `isThere` or have
 * `faults`, and `save(transaction, by, record)`, the form's own write.
 */
const IMPORTS = { rides: rideImport, customers: customerImport, drivers: driverImport };

const READ_AHEAD = 50;

// Rides are then numbered in the order that they are driven, and a commit's share their pages on disk.
const inPickupOrder = ({ value: a }, { value: b }) =>
  (a.pickupAt > b.pickupAt) - (a.pickupAt < b.pickupAt);

async function saveAll({ save, expect }, records, { log, caller, onProgress }) {
  let lastDb;
  async function saveOne(transaction, record, index) {
    onProgress(index / records.length);
    if (transaction.db !== lastDb) {
      for (const next of records.slice(index, index + READ_AHEAD)) expect?.(transaction, next);
      lastDb = transaction.db;
    }
    const { refusal, repeated } = await save(transaction, caller.member, record);
    return { isThere: repeated, faults: refusal && (refusal.fields ?? { row: refusal }) };
  }
  const outcomes = await writeLot(log, caller.company.id, records, saveOne, { quiet: true });
  records.forEach((record, index) => Object.assign(record, outcomes[index]));
}

/** Reads a file and, unless this is a `preview`, saves its new rows. Resolves with the file, its records marked. */
export async function runImport(kind, bytes, { preview, columns, dayFirst }, context) {
  const { db, caller, now } = context;
  const { id: companyId, timezone, currency, country } = caller.company;
  const choices = await IMPORTS[kind].choices?.(db, caller.company);
  const facts = { ...habitsOf(country), companyId, timezone, currency, now, dayFirst, choices };
  const file = accepted(await readFile({ kind, bytes, chosenFields: columns, facts }));

  const readable = file.records.filter(({ value }) => value).sort(inPickupOrder);
  await IMPORTS[kind].compare(readable, context);
  const wanted = readable.filter(
    ({ faults, isThere, addsToIt }) => !faults && (!isThere || addsToIt),
  );
  if (!preview) await saveAll(IMPORTS[kind], wanted, context);
  return file;
}
