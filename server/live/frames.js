import { createFormats } from '../../locales/formats.js';
import { noticeText } from '../../locales/noticeText.js';
import { isOffice } from '../../rules/access.js';
import { isNoticeFor, noticeIdOf, noticesFor, onlyTripOf } from '../../rules/notices.js';
import { lostTripsOf } from '../../rules/ride/formerDrivers.js';
import { copiesFor } from '../../rules/ride/readers.js';
import { rideJsonFor } from '../rows/rides.js';
import { audienceOf, cursorFor, seqOf } from './cursor.js';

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
function frameOf(page, after, reader) {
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

const hasNews = ({ reservations, removed, notices, refetch }) =>
  reservations.length + removed.length + notices.length > 0 || refetch !== undefined;

function bytesOf({ reservations, ...rest }) {
  const rides = reservations ? `"reservations":[${reservations}],` : '';
  return Buffer.from(`{${rides}${JSON.stringify(rest).slice(1)}`);
}

// An encoded frame is its JSON as `bytes`, with its `cursor`, `more`, the `seq` that it reaches and
// whether it `hasNews`.

export function encodedReset({ member, head }) {
  const cursor = cursorFor(member, head);
  return { bytes: bytesOf({ type: 'reset', cursor }), cursor, seq: head.seq, hasNews: true };
}

/** Of a `shared` page. Everyone in the office whom it doesn't name gets the same bytes. */
export function encodedFrameOf(page, after, reader) {
  const { member, locale, head } = reader;
  const { named, frames, more, seq } = page;
  const audience = named.has(member.id) ? member.id : audienceOf(member);
  const key = `${audience} ${locale.tag} ${after} ${more} ${head.epoch}`;
  if (!frames.has(key)) {
    const frame = frameOf(page, after, reader);
    const { cursor } = frame;
    frames.set(key, { bytes: bytesOf(frame), cursor, more, seq, hasNews: hasNews(frame) });
  }
  return frames.get(key);
}

/** The reader's next encoded frame after a cursor. */
export async function frameSince(readPage, reader, cursor) {
  const { member, company, head } = reader;
  const after = cursor ? seqOf(cursor, member, head) : head.seq;
  if (after === null) return encodedReset(reader);

  const driverId = isOffice(member) ? null : member.id;
  const page = await readPage({ companyId: company.id, after, upTo: head.seq, driverId });
  return encodedFrameOf(page, after, reader);
}
