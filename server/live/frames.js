import { createFormats } from '../../locales/formats.js';
import { noticeText } from '../../locales/noticeText.js';
import { isOffice } from '../../rules/access.js';
import { isNoticeFor, noticeIdOf, noticesFor, onlyTripOf } from '../../rules/notices.js';
import { lostTripsOf } from '../../rules/ride/formerDrivers.js';
import { copiesFor } from '../../rules/ride/readers.js';
import { rideJsonFor } from '../rows/rides.js';
import { cursorFor, seqOf } from './cursor.js';

// A reader is `{member, company, head, locale}`: a caller, and the language they read in.

/** What a log entry tells a reader, in words, given the ride as it is now. */
export function noticesOf(entry, ride, { member, company, head, locale }) {
  return noticesFor(entry)
    .filter((notice) => isNoticeFor(member, notice, ride))
    .map(({ kind }) => ({
      id: noticeIdOf(entry, kind, head.epoch),
      kind,
      reservationId: entry.reservationId ?? onlyTripOf(entry),
      number: entry.trip.number,
      byMemberId: entry.byMemberId,
      at: entry.receivedAt,
      ...noticeText(
        kind,
        entry,
        locale.t,
        createFormats({ timezone: company.timezone, ...locale }),
      ),
    }));
}

/** What a device should fetch again because of an entry about the team or the company. */
function refetchesOf({ kind, memberId, renamed, stoppedDriving }, member) {
  if (kind === 'company') return ['account'];
  if (kind !== 'team') return [];
  const isOwn = memberId === member.id;
  const isConcerned = isOwn || isOffice(member);
  return [
    isOwn && 'account',
    isOffice(member) && 'team',
    (renamed || stoppedDriving) && isConcerned && 'rides',
  ].filter(Boolean);
}

const concerns = (member, { driverBefore, driverAfter }) =>
  isOffice(member) || driverBefore === member.id || driverAfter === member.id;

/** The feed names no passenger to a former driver. The office's copies say who has lost them. */
export const lossesOf = (member, rides) =>
  isOffice(member)
    ? undefined
    : lostTripsOf([...rides], member.id).map(({ passengerName, ...trip }) => trip);

/** A page of the log, past `after`, cut to what the reader may see. Its rides are JSON already. */
export function frameOf(page, after, reader) {
  const { member, head } = reader;
  const named = new Set();
  const refetch = new Set();
  const notices = [];

  for (const entry of page.entries) {
    if (entry.seq <= after) continue;
    if (!entry.reservationId) {
      for (const subject of refetchesOf(entry, member)) refetch.add(subject);
      notices.push(...noticesOf(entry, null, reader));
    } else if (concerns(member, entry)) {
      const ride = page.rides.get(entry.reservationId);
      named.add(ride);
      notices.push(...noticesOf(entry, ride, reader));
    }
  }

  return {
    type: 'reservation-changed',
    cursor: cursorFor(member, { epoch: head.epoch, seq: page.seq }),
    more: page.more,
    ...copiesFor(member, [...named], rideJsonFor),
    lostTrips: lossesOf(member, named),
    notices,
    refetch: refetch.size > 0 ? [...refetch] : undefined,
  };
}

export const hasNews = ({ type, reservations, removed, notices, refetch }) =>
  type === 'reset' ||
  reservations.length + removed.length + notices.length > 0 ||
  refetch !== undefined;

export const resetFrame = ({ member, head }) => ({
  type: 'reset',
  cursor: cursorFor(member, head),
});

/** A frame as encoded JSON. */
export function frameBytes({ reservations, ...rest }) {
  const rides = reservations ? `"reservations":[${reservations}],` : '';
  return Buffer.from(`{${rides}${JSON.stringify(rest).slice(1)}`);
}

/** The reader's next frame after a cursor, and the `seq` that it reaches. */
export async function frameSince(readPage, reader, cursor) {
  const { member, company, head } = reader;
  const after = cursor ? seqOf(cursor, member, head) : head.seq;
  if (after === null) return { frame: resetFrame(reader), seq: head.seq };

  const driverId = isOffice(member) ? null : member.id;
  const page = await readPage({ companyId: company.id, after, upTo: head.seq, driverId });
  return { frame: frameOf(page, after, reader), seq: page.seq };
}
