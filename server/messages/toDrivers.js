import { driverMessageText } from '../../locales/driverMessageText.js';
import {
  isLongPast,
  newsForOthers,
  REMIND_AFTER_MS,
  unseenNewsOf,
  unseenSince,
} from '../../rules/driverMessages.js';
import { noticeIdOf } from '../../rules/notices.js';
import { DAY } from '../../rules/time.js';
import { entriesOfRide } from '../log/entries.js';
import { takerOf } from '../outbox/receipts.js';
import { findMember } from '../rows/members.js';
import { findRide } from '../rows/rides.js';

// What a server that listens on every address, and has no PUBLIC_URL, knows of its own.
const NO_ADDRESS = /^http:\/\/(0\.0\.0\.0|\[::\])/;

const rideIdsOf = ({ trips }) => [...new Set(trips.map(({ id }) => id))];

export const addressesOf = ({ email, phone }) => ({ email, text: phone });

/** What a member has yet to learn of these trips' notices, as a list of `unseenNewsOf`. */
export async function unseenNewsIn(db, companyId, { memberId, trips }, now) {
  const news = [];
  for (const id of rideIdsOf({ trips })) {
    const ride = await findRide(db, companyId, id);
    if (isLongPast(ride, now)) continue;
    const since = ride.driverId === memberId ? unseenSince(await entriesOfRide(db, ride)) : 0;
    const notices = trips.filter((trip) => trip.id === id && trip.seq >= since);
    const isNew = notices.some(({ kind }) => kind === 'assigned');
    if (notices.length > 0) news.push(unseenNewsOf(ride, memberId, now, isNew));
  }
  return news.filter(Boolean);
}

/** The drivers' side of one carrier's channel. */
export const createDriverMessages = ({ db, now, linkTo }, channel) => ({
  rideIdsOf,

  /** The reminder, which covers a whole lot, or all that piles up on one ride before it is due. */
  async itemsFor(entry, ride, kinds, { epoch }) {
    const { lot, seq, driverAfter: memberId } = entry;
    const { kind } = newsForOthers(entry).find(({ to }) => to === memberId) ?? {};
    if (!kind || !kinds.includes('unseen')) return [];
    const merging = lot
      ? { mergeKey: `${lot} ${memberId}`, gathers: 'trips' }
      : { mergeKey: `${ride.companyId} ${unseenSince(await entriesOfRide(db, ride), seq)}` };
    const noticeId = noticeIdOf(entry, kind, epoch);
    const data = { kind: 'unseen', memberId, noticeId, trips: [{ id: ride.id, seq, kind }] };
    const dueAt = Date.parse(entry.receivedAt) + REMIND_AFTER_MS;
    return [{ data, ...merging, dueAt, expiresAt: dueAt + DAY }];
  },

  async addressOf({ kind, memberId, noticeId }, company) {
    if (kind === 'unseen' && (await takerOf(db, memberId, noticeId)) === 'message') return null;
    const driver = await findMember(db, company.id, memberId);
    return driver?.active && addressesOf(driver)[channel];
  },

  async write(data, company, t, formats) {
    const news = await unseenNewsIn(db, company.id, data, now());
    if (news.length === 0) return null;
    const rideIds = news.map(({ trip }) => trip.id);
    const linkIfAny = (path) => (NO_ADDRESS.test(linkTo(path)) ? null : linkTo(path));
    return { ...driverMessageText(news, { company, linkTo: linkIfAny }, t, formats), rideIds };
  },
});
