import { PUBLIC } from '../../rules/access.js';
import { linkInput } from '../../rules/input/account.js';
import { companyChangeInput, setupInput } from '../../rules/input/company.js';
import { toInstant } from '../../rules/time.js';
import { findSetupLink, spendLink } from '../auth/links.js';
import { hashPassword } from '../auth/passwords.js';
import { startSignIn } from '../auth/signIns.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { lockLogins } from '../rows/members.js';
import { changeCompany, insertCompany } from './companies.js';
import { changeRatesAndCars, renameOnRides } from './vehicleTypes.js';

export default async function companyRoutes(app, { db, log, callers, now }) {
  // Whether a link still works, without spending it.
  app.post('/setup/link', needs(PUBLIC), async ({ body }) => {
    accepted(await findSetupLink(db, parse(linkInput, body).token, toInstant(now())));
    return {};
  });

  app.post('/setup', needs(PUBLIC), async (request, reply) => {
    const { token, password, ...details } = parse(setupInput, request.body);
    const time = toInstant(now());
    accepted(await findSetupLink(db, token, time));
    const passwordHash = await hashPassword(password);

    const signIn = await db.transaction().execute(async (transaction) => {
      // Each server prints its own link, and only one of them may be used.
      await lockLogins(transaction);
      accepted(await spendLink(transaction, token));
      const { member } = accepted(
        await insertCompany(transaction, { ...details, passwordHash }, time),
      );
      return startSignIn(transaction, member.id, time);
    });
    return reply.code(201).send(accepted(await callers.grant(signIn)));
  });

  app.patch('/company', needs('manageCompany'), async ({ caller: { member }, body }) => {
    const { renamedTypes, ...changes } = parse(companyChangeInput, body);
    const { renames, company } = await log.write(member.companyId, async (transaction) => ({
      renames: await changeRatesAndCars(transaction, member, changes.vehicleTypes, renamedTypes),
      company: await changeCompany(transaction, member, changes),
    }));
    await renameOnRides({ db, log }, member, renames);
    return company;
  });
}
