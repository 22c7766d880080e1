import { COMPANY_DEFAULTS } from '../../rules/input/company.js';
import { refuse } from '../../rules/refusal.js';
import { dropSetupLinks } from '../auth/links.js';
import { madeBy } from '../log/entries.js';
import { randomToken } from '../secrets.js';
import { claimEmail, emailTaken, insertMember } from '../team/members.js';

// Short, because every word of the search index is stored beside it.
const newCompanyId = () => randomToken(9);

const newEpoch = () => randomToken(9);

/** Makes every device of every company drop its rides and load them again. */
export async function renewEpochs(db) {
  for (const { id } of await db.selectFrom('companies').select('id').execute()) {
    await db.updateTable('companies').set({ epoch: newEpoch() }).where('id', '=', id).execute();
  }
}

export const companyFrom = ({ id, data }) => ({ id, ...JSON.parse(data) });

export async function findCompany(db, id) {
  const row = await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? { company: companyFrom(row) } : refuse('not_found');
}

export const hasCompany = async (db) =>
  Boolean(await db.selectFrom('companies').select('id').limit(1).executeTakeFirst());

/** A company and its operator. `db` is a transaction. */
export async function insertCompany(
  db,
  { operator, email, passwordHash, drives = false, ...details },
  now,
) {
  if (!(await claimEmail(db, email))) return emailTaken();
  const row = {
    id: newCompanyId(),
    epoch: newEpoch(),
    seq: 0,
    data: JSON.stringify({ ...COMPANY_DEFAULTS, ...details, createdAt: now }),
  };
  await db.insertInto('companies').values(row).execute();
  await dropSetupLinks(db);
  const login = {
    email,
    passwordHash,
    displayName: operator,
    phone: '',
    role: 'operator',
    drives,
  };
  return { company: companyFrom(row), member: await insertMember(db, row.id, login) };
}

export async function changeCompany(transaction, by, changes) {
  const { db, company: before, append } = transaction;
  const company = { ...before, ...changes };
  const { id, ...data } = company;
  // In another zone every list's days are different, so devices must start over.
  const renewal = company.timezone === before.timezone ? {} : { epoch: newEpoch() };
  await db
    .updateTable('companies')
    .set({ data: JSON.stringify(data), ...renewal })
    .where('id', '=', id)
    .execute();
  await append({ kind: 'company', ...madeBy(by) });
  transaction.company = company;
  return company;
}
