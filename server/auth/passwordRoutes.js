import { setTimeout } from 'node:timers/promises';
import { PUBLIC } from '../../rules/access.js';
import {
  forgotInput,
  linkInput,
  passwordChangeInput,
  resetInput,
} from '../../rules/input/account.js';
import { refuseField } from '../../rules/refusal.js';
import { toInstant } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { createRateLimit } from '../http/rateLimit.js';
import { accepted, parse, Refused } from '../http/refusals.js';
import { findLogin, hasNewPassword } from '../rows/members.js';
import { createLink, EMAILED_LINK_MS, findPasswordLink, spendLink } from './links.js';
import { hashPassword } from './passwords.js';
import { setPassword } from './signIns.js';

// How long a stopping server waits for reset emails that are on their way.
const MAIL_GRACE_MS = 3000;

const wrongPassword = () => refuseField('currentPassword', 'input.wrongPassword');

export default async function passwordRoutes(app, { db, log, mail, linkTo, isRightPassword, now }) {
  const forOneEmail = createRateLimit({ count: 10, minutes: 60 });
  const fromOneAddress = createRateLimit({ count: 300, minutes: 60 });

  const sending = new Set();
  app.addHook('preClose', async () => {
    await Promise.race([Promise.all(sending), setTimeout(MAIL_GRACE_MS, null, { ref: false })]);
  });

  async function mailResetLink(email, { t }) {
    const login = await findLogin(db, email);
    if (!login?.active) return;
    const { path } = await createLink(db, login.id, now(), EMAILED_LINK_MS);
    await mail.send({
      to: email,
      subject: t('mail.reset.subject'),
      text: t('mail.reset.text', { link: linkTo(path) }),
    });
  }

  app.post('/auth/forgot', needs(PUBLIC), async (request, reply) => {
    const { email } = parse(forgotInput, request.body);
    await fromOneAddress.spend(request.ip);
    await forOneEmail.spend(email);
    // The answer goes first, so that its timing can't tell whether the email is known.
    await reply.send({ mail: mail !== null });
    if (!mail) return;
    const sent = mailResetLink(email, localeOf(request))
      .catch((err) => request.log.error({ err }, 'Could not send a reset email'))
      .finally(() => sending.delete(sent));
    sending.add(sent);
  });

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
      if (!(await isRightPassword(login, currentPassword, ip))) throw new Refused(wrongPassword());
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
