import { PUBLIC } from '../../rules/access.js';
import { linkInput, passwordChangeInput, resetInput } from '../../rules/input/account.js';
import { refuseField } from '../../rules/refusal.js';
import { toInstant } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { accepted, parse, Refused } from '../http/refusals.js';
import { findLogin, hasNewPassword } from '../rows/members.js';
import { findPasswordLink, spendLink } from './links.js';
import { hashPassword } from './passwords.js';
import { setPassword } from './signIns.js';

const wrongPassword = () => refuseField('currentPassword', 'input.wrongPassword');

export default async function passwordRoutes(app, { db, log, isRightPassword, now }) {
  // Whose link this is, without spending it.
  app.post('/auth/link', needs(PUBLIC), async (request) => {
    const { token } = parse(linkInput, request.body);
    const { email } = accepted(await findPasswordLink(db, token, toInstant(now())));
    return { email };
  });

  app.post('/auth/reset', needs(PUBLIC), async (request) => {
    const { token, password } = parse(resetInput, request.body);
    const { memberId, companyId, email } = accepted(
      await findPasswordLink(db, token, toInstant(now())),
    );
    const passwordHash = await hashPassword(password);
    const result = await log.write(companyId, async (transaction) => {
      const spent = await spendLink(transaction.db, token);
      if (spent.refusal) return spent;
      await setPassword(transaction, memberId, passwordHash);
      return { email };
    });
    return accepted(result);
  });

  app.post(
    '/auth/password',
    needs('useOwnAccount'),
    async ({ caller: { member, signInId }, body, ip }) => {
      const { currentPassword, password } = parse(passwordChangeInput, body);
      const login = (await findLogin(db, member.email)) ?? member;
      const asker = { address: ip, isOwnDevice: true };
      if (!(await isRightPassword(login, currentPassword, asker)))
        throw new Refused(wrongPassword());
      const passwordHash = await hashPassword(password);
      const result = await log.write(member.companyId, async (transaction) => {
        if (await hasNewPassword(transaction.db, login)) return wrongPassword();
        await setPassword(transaction, member.id, passwordHash, signInId);
        return {};
      });
      return accepted(result);
    },
  );
}
