import { COMPANY_DEFAULTS } from '../../rules/input/company.js';
import { PLANNING_DEFAULTS } from '../../rules/fleet.js';
import { refuse } from '../../rules/refusal.js';
import { randomToken } from '../secrets.js';

export const newEpoch = () => randomToken(9);

/** Makes every device of a company drop its rides and load them again. */
export const renewEpoch = (db, id) =>
  db.updateTable('companies').set({ epoch: newEpoch() }).where('id', '=', id).execute();

export async function renewEpochs(db) {
  for (const { id } of await db.selectFrom('companies').select('id').execute()) {
    await renewEpoch(db, id);
  }
}

export const companyFrom = ({ id, data }) => ({
  id,
  ...COMPANY_DEFAULTS,
  ...PLANNING_DEFAULTS,
  ...JSON.parse(data),
});

export async function findCompany(db, id) {
  const row = await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? { company: companyFrom(row) } : refuse('not_found');
}

export const hasCompany = async (db) =>
  Boolean(await db.selectFrom('companies').select('id').limit(1).executeTakeFirst());
