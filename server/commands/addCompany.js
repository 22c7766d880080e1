import { text } from 'node:stream/consumers';
import { read } from 'read';
import { newCompanyInput } from '../../rules/input/company.js';
import { toInstant } from '../../rules/time.js';
import { hashPassword } from '../auth/passwords.js';
import { insertCompany } from '../company/companies.js';
import { accepted, parse } from '../http/refusals.js';
import { withDatabase } from './database.js';

async function askPassword() {
  if (process.stdin.isTTY)
    return read({ prompt: 'Operator’s password:', silent: true, replace: '*' });
  return (await text(process.stdin)).split(/\r?\n/)[0];
}

export async function addCompany(options, settings) {
  const { password, ...details } = parse(newCompanyInput, {
    ...options,
    password: await askPassword(),
  });
  const passwordHash = await hashPassword(password);
  const { company, member } = accepted(
    await withDatabase(options, settings, (db) =>
      db
        .transaction()
        .execute((transaction) =>
          insertCompany(transaction, { ...details, passwordHash }, toInstant(Date.now())),
        ),
    ),
  );
  console.log(`Created ${company.name}. ${member.displayName} can sign in as ${member.email}.`);
}
