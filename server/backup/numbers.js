// Carries the ride and invoice numbers that were issued since a backup across its restore.
import { readSnapshot } from '../db/index.js';
import { companyFrom } from '../rows/companies.js';
import { highestIn, lastNumber, NUMBERED, skipPast } from '../rows/numbers.js';

async function readIssued({ db }) {
  // The database may be one that this release has yet to migrate.
  const hasNotes = (await db.introspection.getTables()).some(({ name }) => name === 'lastNumbers');
  const issued = hasNotes ? await db.selectFrom('lastNumbers').selectAll().execute() : [];
  for (const { id: companyId } of await db.selectFrom('companies').select('id').execute()) {
    for (const kind of NUMBERED) {
      const { number } = await highestIn(db, kind, companyId).executeTakeFirst();
      issued.push({ companyId, kind, number });
    }
  }
  return issued;
}

/** `{companyId, kind, number}`s from the database that is to be replaced; none if it is gone or damaged. */
export const issuedNumbersAt = (place) => readSnapshot(place, readIssued).catch(() => []);

function chosenAmong(companies, nameOrId) {
  const matches = companies.filter(({ id, name }) => !nameOrId || [id, name].includes(nameOrId));
  if (matches.length === 1) return matches[0];
  const choices = companies.map(({ id, name }) => `${name} (${id})`).join(', ');
  throw new Error(`Say whose numbers those are, with --company and a name or id: ${choices}.`);
}

/**
 * Skips the `issued` numbers, and those before `nextRide` and `nextInvoice`. Returns the `name`,
 * `lastRide` and `lastInvoice` of each company for which only the backup's numbers are known.
 */
export async function carryNumbersOver(db, issued, { company, nextRide, nextInvoice }) {
  const companies = (await db.selectFrom('companies').selectAll().execute()).map(companyFrom);
  const known = [...issued];
  if (nextRide || nextInvoice) {
    const companyId = chosenAmong(companies, company).id;
    if (nextRide) known.push({ companyId, kind: 'reservations', number: nextRide - 1 });
    if (nextInvoice) known.push({ companyId, kind: 'invoices', number: nextInvoice - 1 });
  }

  const unsure = [];
  for (const { id, name } of companies) {
    const own = known.filter(({ companyId }) => companyId === id);
    for (const { kind, number } of own) await skipPast(db, id, kind, number);
    if (NUMBERED.every((kind) => own.some((last) => last.kind === kind))) continue;
    const lastRide = await lastNumber(db, id, 'reservations');
    unsure.push({ name, lastRide, lastInvoice: await lastNumber(db, id, 'invoices') });
  }
  return unsure;
}
