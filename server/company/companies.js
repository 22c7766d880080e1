import currencyByCountry from 'country-to-currency';
import { countryOfTimezone } from '../../rules/country.js';
import { COMPANY_DEFAULTS } from '../../rules/input/company.js';
import { dropSetupLinks } from '../auth/links.js';
import { madeBy } from '../log/entries.js';
import { companyFrom, newEpoch } from '../rows/companies.js';
import { storeRates } from '../rows/rates.js';
import { randomToken } from '../secrets.js';
import { claimEmail, emailTaken, insertMember } from '../rows/members.js';

// Short, because every word of the search index is stored beside it.
const newCompanyId = () => randomToken(9);

/** A currency can be newer than this Node, and the rates take only those that it knows. */
const currencyOf = (country) =>
  Intl.supportedValuesOf('currency').find((code) => code === currencyByCountry[country]) ??
  COMPANY_DEFAULTS.currency;

/** A company and its operator. `db` is a transaction. */
export async function insertCompany(
  db,
  { operator, email, passwordHash, drives = false, ...details },
  now,
) {
  if (!(await claimEmail(db, email))) return emailTaken();
  const country =
    details.country ?? countryOfTimezone(details.timezone) ?? COMPANY_DEFAULTS.country;
  const currency = currencyOf(country);
  const row = {
    id: newCompanyId(),
    epoch: newEpoch(),
    seq: 0,
    data: JSON.stringify({ ...COMPANY_DEFAULTS, ...details, country, currency, createdAt: now }),
  };
  await db.insertInto('companies').values(row).execute();
  await storeRates(db, row.id, { currency });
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
