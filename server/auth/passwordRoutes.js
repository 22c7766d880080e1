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
import { findLogin } from '../team/members.js';
import { createLink, EMAILED_LINK_MS, findPasswordLink, spendLink } from './links.js';
import { hashPassword } from './passwords.js';
import { setPassword } from './signIns.js';

export default async function passwordRoutes(
  app,
  { db, log, mail, settings, isRightPassword, now },
) {
  const forOneEmail = createRateLimit({ count: 10, minutes: 60 });
  const fromOneAddress = createRateLimit({ count: 300, minutes: 60 });

  async function mailResetLink(email, { t }) {
    const login = await findLogin(db, email);
    if (!login?.active) return;
    const { path } = await createLink(db, login.id, now() + EMAILED_LINK_MS);
    const link = new URL(path, settings.PUBLIC_URL).href;
    await mail.send({
      to: email,
      subject: t('mail.reset.subject'),
      text: t('mail.reset.text', { link }),
    });
  }

  app.post('/auth/forgot', needs(PUBLIC), async (request, reply) => {
    const { email } = parse(forgotInput, request.body);
    await fromOneAddress.spend(request.ip);
    await forOneEmail.spend(email);
    // The answer goes first, so that its timing can't tell whether the email is known.
    await reply.send({ mail: mail !== null });
    if (mail) {
      mailResetLink(email, localeOf(request)).catch((err) =>
        request.log.error({ err }, 'Could not send a reset email'),
      );
    }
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
      if (!(await isRightPassword(await findLogin(db, member.email), currentPassword, ip))) {
        throw new Refused(refuseField('currentPassword', 'input.wrongPassword'));
      }
      const passwordHash = await hashPassword(password);
      await log.write(member.companyId, (transaction) =>
        setPassword(transaction, member.id, passwordHash, signInId),
      );
      return {};
    },
  );
}
