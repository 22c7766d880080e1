import { randomUUID } from 'node:crypto';
import { signedMessage } from '../../locales/messageText.js';
import { may } from '../../rules/access.js';
import { numberToText } from '../../rules/phone.js';
import { refuse } from '../../rules/refusal.js';
import { MINUTE, SECOND, toInstant } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { localeFor } from '../http/locale.js';
import { createRateLimit } from '../http/rateLimit.js';
import { Refused } from '../http/refusals.js';
import { REQUEST_WAITS_MS } from '../mail.js';
import { listDevices } from '../push/devices.js';
import { createGorush } from '../push/gorush.js';
import { findMember, listMembers } from '../rows/members.js';
import { isOutOfTime, within } from '../timeLimit.js';
import { findSettings } from './settings.js';
import { addressesOf } from './toDrivers.js';

const TEST_LIFETIME_MS = 15 * MINUTE;

/** How news reaches each driver whose app is closed, and a test of it. */
export default async function reachRoutes(app, { db, settings, now, carriers }) {
  const push = settings.PUSH_GATEWAY_URL && createGorush(settings);
  const tests = createRateLimit({ count: 10, minutes: 10 });

  /** Gives the company's `language`, and `waysTo(member)`: a `{way, to}` or `{way, device}` for each. */
  async function reachIn({ id, country }) {
    const { driverNews, language } = await findSettings(db, id);
    const devices = push ? await listDevices(db, id, toInstant(now())) : [];
    const isUsable = ({ way, to }) =>
      driverNews && to && (way !== 'text' || numberToText(to, country));
    const waysTo = (member) => [
      ...devices
        .filter((it) => it.memberId === member.id)
        .map((device) => ({ way: 'push', device })),
      ...carriers
        .map(({ name }) => ({ way: name, to: addressesOf(member)[name] }))
        .filter(isUsable),
    ];
    return { language, waysTo };
  }

  async function sendTest({ way, to, device }, company, language) {
    const { t } = localeFor(device?.language ?? language);
    const [subject, text] = [t('messages.test.subject'), t('messages.test.text')];
    const item = {
      id: randomUUID(),
      expiresAt: toInstant(now() + TEST_LIFETIME_MS),
      secondsLeft: TEST_LIFETIME_MS / SECOND,
    };
    if (device) {
      const notice = { id: item.id, kind: 'test', memberId: device.memberId };
      const { isTokenDead } = await push(device, { ...notice, title: subject, body: text }, item);
      return isTokenDead ? 'refused' : 'sent';
    }
    const carrier = carriers.find(({ name }) => name === way);
    const message = signedMessage({ subject, text }, company, t);
    return (await carrier.send(to, message, item, company)).outcome ?? 'queued';
  }

  app.get('/reach', needs('readTeam'), async ({ caller: { company } }) => {
    const { waysTo } = await reachIn(company);
    const drivers = (await listMembers(db, company.id)).filter((member) => may(member, 'drive'));
    const namesFor = (member) => [...new Set(waysTo(member).map(({ way }) => way))];
    return { reach: Object.fromEntries(drivers.map((member) => [member.id, namesFor(member)])) };
  });

  app.post('/members/:id/test-notice', needs('manageTeam'), async ({ caller, params, log }) => {
    const { company } = caller;
    const member = await findMember(db, company.id, params.id);
    if (!member) throw new Refused(refuse('not_found'));
    const { language, waysTo } = await reachIn(company);
    const ways = may(member, 'drive') ? waysTo(member) : [];
    if (ways.length > 0) await tests.spend(member.id);

    async function resultOf({ device, ...way }) {
      const sending = sendTest({ ...way, device }, company, language);
      const outcome = await within(REQUEST_WAITS_MS, sending).catch((err) => {
        log.warn({ err, channel: way.way }, 'Could not send a notice');
        return isOutOfTime(err) ? 'unanswered' : 'failed';
      });
      return { ...way, outcome };
    }
    return { results: await Promise.all(ways.map(resultOf)) };
  });
}
