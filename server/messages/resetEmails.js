import { PUBLIC } from '../../rules/access.js';
import { forgotInput } from '../../rules/input/account.js';
import { HOUR } from '../../rules/time.js';
import { createEmailedLink } from '../auth/links.js';
import { needs } from '../http/guard.js';
import { localeFor, localeOf } from '../http/locale.js';
import { createRateLimit } from '../http/rateLimit.js';
import { parse } from '../http/refusals.js';
import { addToOutbox } from '../outbox/items.js';
import { findLogin } from '../rows/members.js';
import { createEmailCarrier } from './carriers.js';

const CHANNEL = 'reset';
const TRY_FOR_MS = 6 * HOUR;

/** Each try makes its own link, so the outbox holds no token and a late email has its full hour. */
function createResetChannel({ db, log, mail, linkTo, now }) {
  const carrier = createEmailCarrier(mail);

  async function deliver({ companyId, isExpired, data: { email, language } }) {
    if (isExpired) return;
    const link = await log.write(companyId, async (transaction) => {
      const login = await findLogin(transaction.db, email);
      return login?.active && createEmailedLink(transaction.db, login.id, now());
    });
    if (!link) return;
    const { t } = localeFor(language);
    return carrier.send(email, {
      subject: t('mail.reset.subject'),
      email: t('mail.reset.text', { link: linkTo(link.path) }),
    });
  }

  async function request(email, language) {
    const login = await findLogin(db, email);
    if (!login?.active) return;
    const item = { data: { email, language }, dueAt: now(), expiresAt: now() + TRY_FOR_MS };
    await log.write(login.companyId, async (transaction) => {
      // Only the latest link works, so an earlier email that still waits is of no use.
      await transaction.db
        .deleteFrom('outbox')
        .where('channel', '=', CHANNEL)
        .where('data', '=', JSON.stringify(item.data))
        .execute();
      await addToOutbox(transaction.db, { channel: CHANNEL, companyId: login.companyId }, item);
    });
  }

  const { leaseMs } = carrier;
  return { name: CHANNEL, leaseMs, mostAtOnce: 4, companies: () => [], deliver, request };
}

export default async function resetEmailRoutes(app, services) {
  const forOneEmail = createRateLimit({ count: 10, minutes: 60 });
  const fromOneAddress = createRateLimit({ count: 300, minutes: 60 });
  const channel = services.mail && createResetChannel(services);
  if (channel) services.outbox.addChannel(channel);

  app.post('/auth/forgot', needs(PUBLIC), async (request, reply) => {
    const { email } = parse(forgotInput, request.body);
    await fromOneAddress.spend(request.ip);
    await forOneEmail.spend(email);
    // The answer goes first, so that its timing can't tell whether the email is known.
    await reply.send({ mail: Boolean(channel) });
    await channel
      ?.request(email, localeOf(request).tag)
      .catch((err) => request.log.error({ err }, 'Could not queue a reset email'));
  });
}
