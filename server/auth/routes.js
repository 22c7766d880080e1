import { PUBLIC } from '../../rules/access.js';
import { refreshInput, signInInput } from '../../rules/input/account.js';
import { refuse } from '../../rules/refusal.js';
import { toInstant } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { accepted, parse, Refused } from '../http/refusals.js';
import { findLogin, hasNewPassword } from '../rows/members.js';
import { endSignIn, extendSignIn, findSignIn, startSignIn } from './signIns.js';
import { withTimezoneRules } from './timezoneRules.js';

const wrongSignIn = () => refuse('unauthorized', 'errors.wrongSignIn');

export default async function authRoutes(app, { db, log, callers, isRightPassword, now }) {
  app.post('/auth/login', needs(PUBLIC), async (request) => {
    const { email, password, deviceTokens } = parse(signInInput, request.body);
    const login = (await findLogin(db, email)) ?? { email };
    const isOwnDevice = deviceTokens.includes(callers.deviceTokenFor(login.id));
    if (!(await isRightPassword(login, password, { address: request.ip, isOwnDevice })))
      throw new Refused(wrongSignIn());
    if (!login.active) throw new Refused(refuse('no_access'));

    const signIn = await log.write(login.companyId, async (transaction) => {
      if (await hasNewPassword(transaction.db, login)) return wrongSignIn();
      return startSignIn(transaction.db, login.id, transaction.now);
    });
    return accepted(await callers.grant(accepted(signIn)));
  });

  app.post('/auth/refresh', needs(PUBLIC), async (request) => {
    const { refreshToken } = parse(refreshInput, request.body);
    const signIn = await findSignIn(db, refreshToken, toInstant(now()));
    if (!signIn) throw new Refused(refuse('unauthorized'));
    const grant = accepted(await callers.grant({ ...signIn, refreshToken }));
    // With a full disk, drivers must still be able to read their trips.
    await log
      .write(signIn.companyId, (transaction) => extendSignIn(transaction, signIn.id))
      .catch((err) => request.log.error({ err }, 'Could not extend a sign-in'));
    return grant;
  });

  app.post('/auth/logout', needs(PUBLIC), async (request) => {
    const { refreshToken } = parse(refreshInput, request.body);
    const signIn = await findSignIn(db, refreshToken, toInstant(now()));
    if (signIn) await log.write(signIn.companyId, (transaction) => endSignIn(transaction, signIn));
    return {};
  });

  app.get('/me', needs('useOwnAccount'), async ({ caller: { member, company } }) => ({
    member,
    company: withTimezoneRules(company),
  }));
}
