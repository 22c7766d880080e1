// What the office is told of a driver's knowledge, against what the driver's screen showed them.
// `record.looks` has each "Got it" and opening: when, the trip as shown, and the changes marked on it.
import { isDeepStrictEqual } from 'node:util';
import { selectCalledOffTrips } from '../app/store/driverNews.js';
import { isFinished } from '../rules/status.js';

// Named here, so that the check leans on nothing that it checks.
const MUST_BE_SHOWN = ['pickupAt', 'passengerNotes', 'stops'];

const isHandover = ({ kind, driverBefore, driverAfter }) =>
  kind !== 'loss_seen' && driverBefore !== driverAfter;

/** The latest change to a field since its driver got the ride. */
const latestChange = (history, name) =>
  history.slice(history.findLastIndex(isHandover) + 1).findLast(({ changes }) => changes?.[name])
    ?.changes[name];

function* unshownAt(entry, look, history) {
  if (Boolean(look.trip.isLost) !== (entry.kind === 'loss_seen')) yield 'whose trip it is';
  if (look.trip.isLost || entry.kind === 'loss_seen') return;

  if ((look.trip.status === 'cancelled') !== (entry.trip.status === 'cancelled')) yield 'status';
  // An edit to a finished ride becomes news only if the ride is reopened.
  const end = isFinished(entry.trip)
    ? history.findLastIndex(({ changes }) => changes?.status) + 1
    : undefined;
  for (const name of MUST_BE_SHOWN) {
    const changes = [history, history.slice(0, end)].map((entries) => latestChange(entries, name));
    if (changes.every((change) => change && !isDeepStrictEqual(change.to, look.trip[name])))
      yield name;
  }

  const isKnown = (earlier) => earlier.kind === 'seen' || isHandover(earlier);
  const news = history.slice(history.findLastIndex(isKnown) + 1);
  for (const name of MUST_BE_SHOWN) {
    const edits = news.filter(({ changes }) => changes?.[name]);
    const isNews = ({ byMemberId, trip: { status } }) =>
      byMemberId !== entry.byMemberId && status !== 'completed' && status !== 'cancelled';
    if (edits.length > 0 && edits.every(isNews) && !look.marked.includes(name))
      yield `${name}, unmarked`;
  }
}

/** No change counts as seen that the driver wasn't shown. */
export function* seenMeansShown({ member, record }, { log }) {
  for (const entry of log) {
    if (entry.byMemberId !== member.id || !['seen', 'loss_seen'].includes(entry.kind)) continue;
    const { reservationId: id, seq, receivedAt } = entry;
    const history = log.filter((other) => other.reservationId === id && other.seq < seq);
    const looks = record.looks.filter(({ trip, at }) => trip.id === id && at <= receivedAt);
    const faults = looks.map((look) => [...unshownAt(entry, look, history)]);
    if (faults.every(({ length }) => length > 0))
      yield `seen but not shown: #${entry.trip.number} (${faults.at(-1) ?? 'no look'})`;
  }
}

/** A trip that was taken away is on its former driver's screen until "Got it", and no longer. */
export function* lossesAreTold({ member, apps }, { rides, log }) {
  for (const { id, number, driverId } of rides) {
    const own = log.filter(
      (entry) => entry.reservationId === id && entry.driverBefore === member.id,
    );
    const loss = driverId !== member.id && own.findLast(isHandover);
    const statusThen = loss && (loss.changes.status?.from ?? loss.trip.status);
    if (statusThen === 'cancelled' || driverId === member.id) continue;

    const isOwed =
      Boolean(loss) &&
      statusThen !== 'completed' &&
      loss.byMemberId !== member.id &&
      own.at(-1).kind !== 'loss_seen';
    for (const app of apps) {
      const isShown = app.select(selectCalledOffTrips).some((trip) => trip.id === id);
      if (isShown !== isOwed) yield `${isOwed ? 'loss untold' : 'false loss'}: #${number}`;
    }
  }
}
