import { burstText } from '../../locales/noticeText.js';
import { isOffice } from '../../rules/access.js';
import {
  isNoticeFor,
  isRoutine,
  noticesFor,
  paceNotices,
  stillHolds,
} from '../../rules/notices.js';
import { OFFICE } from '../../rules/ride/fields.js';
import { DAY, MINUTE, toInstant } from '../../rules/time.js';
import { localeFor } from '../http/locale.js';
import { noticesOf } from '../live/frames.js';
import { findRide } from '../rows/rides.js';
import { companiesWithDevices, findDevice, forgetToken, listDevices } from './devices.js';
import { GATEWAY_LEASE_MS } from '../outbox/gateway.js';
import { noteTaken } from '../outbox/receipts.js';
import { createGorush } from './gorush.js';

export const PUSH = 'push';

const lifetimeOf = (notice) => (isRoutine(notice) ? 15 * MINUTE : DAY);

const memberOf = ({ memberId, role }) => ({ id: memberId, role });

export function createPushChannel({ db, settings, now }) {
  const push = createGorush(settings);

  async function plan({ company, head, page, memory }) {
    const news = page.entries.flatMap((entry) =>
      noticesFor(entry).map((notice) => ({ ...notice, entry })),
    );
    const { passed, summary, burst } = paceNotices(news, memory, now());
    const devices = news.length > 0 ? await listDevices(db, company.id, toInstant(now())) : [];
    const office = devices.filter(isOffice);
    const items = [];

    for (const { to, kind, entry } of passed) {
      const ride = page.rides.get(entry.reservationId);
      const dueAt = Date.parse(entry.receivedAt);
      for (const device of to === OFFICE ? office : devices.filter((it) => it.memberId === to)) {
        if (device.memberId === entry.byMemberId) continue;
        const locale = localeFor(device.language);
        const reader = { member: memberOf(device), company, head, locale };
        const notice = noticesOf(entry, ride, reader).find((it) => it.kind === kind);
        if (!notice) continue;
        const data = { signInId: device.signInId, notice, to, entry };
        items.push({ data, dueAt, expiresAt: dueAt + lifetimeOf(notice) });
      }
    }

    for (const { signInId, language } of summary ? office : []) {
      const notice = { ...summary, ...burstText(summary, localeFor(language).t) };
      items.push({
        data: { signInId, notice, to: OFFICE },
        mergeKey: `${signInId} ${notice.id}`,
        dueAt: burst.endsAt,
        expiresAt: burst.endsAt + lifetimeOf(notice),
      });
    }
    return { items, memory: burst };
  }

  /** The phone may have changed hands since the row was written, and so may the ride. */
  async function deliver(item) {
    const { signInId, notice, to, entry } = item.data;
    const device = await findDevice(db, signInId, toInstant(now()));
    if (!device || item.isExpired) return;
    const ride = entry?.reservationId && (await findRide(db, item.companyId, entry.reservationId));
    if (!isNoticeFor(memberOf(device), { to, kind: notice.kind }, ride)) return;
    // A retry can land after newer news, which it must not contradict.
    if (item.attempts > 1 && !stillHolds(notice.kind, entry, ride)) return;

    const { isTokenDead } = await push(device, { ...notice, memberId: device.memberId }, item);
    if (isTokenDead) await forgetToken(db, device.token);
    return { isTaken: !isTokenDead };
  }

  async function record(transaction, { data: { to, notice } }, { isTaken }) {
    if (isTaken && to !== OFFICE) await noteTaken(transaction.db, to, [notice.id], 'push', now());
  }

  return {
    name: PUSH,
    mostAtOnce: 32,
    leaseMs: GATEWAY_LEASE_MS,
    companies: () => companiesWithDevices(db, toInstant(now())),
    plan,
    deliver,
    record,
  };
}
