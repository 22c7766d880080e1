import { isOffice, mayReadRide } from '../../rules/access.js';
import { heldCopiesInput, historyInput } from '../../rules/input/rideReads.js';
import { rideListInput } from '../../rules/input/rideActions.js';
import { refuse } from '../../rules/refusal.js';
import { readerOf, rideFor } from '../../rules/ride/readers.js';
import { compressAnswers } from '../http/compression.js';
import { needs } from '../http/guard.js';
import { accepted, parse, Refused } from '../http/refusals.js';
import { seqOf } from '../live/cursor.js';
import { entriesOfRide } from '../log/entries.js';
import { listRides } from './list.js';
import { findRide, rideFrom } from '../rows/rides.js';

const statusEventOf = (
  { id, seq, status, at, receivedAt, byMemberId, location = null },
  reader,
) => ({
  id: id ?? String(seq),
  status,
  at,
  receivedAt,
  byMemberId,
  // Where an earlier driver set off from is often their home.
  location: isOffice(reader) || reader.id === byMemberId ? location : null,
});

/** Enough to find a copy that the caller holds. A driver's new name doesn't raise a ride's `seq`. */
const unchanged = ({ number, seq, driverName }) => ({ number, seq, driverName });

export default async function rideReadRoutes(app, { db }) {
  await compressAnswers(app);

  async function requestedRide({ caller, params }) {
    const ride = await findRide(db, caller.company.id, params.id);
    if (!ride) throw new Refused(refuse('not_found'));
    if (!mayReadRide(caller.member, ride)) throw new Refused(refuse('forbidden'));
    return ride;
  }

  app.get('/reservations', needs('readRides'), async ({ caller, query }) => {
    const { rows, next } = accepted(await listRides(db, caller, parse(rideListInput, query)));
    const reader = readerOf(caller.member);
    const heldUpTo = seqOf(parse(heldCopiesInput, query).since, caller.member, caller.head) ?? 0;
    const answerFor = (ride) => (ride.seq > heldUpTo ? rideFor(reader, ride) : unchanged(ride));
    return { reservations: rows.map(rideFrom).map(answerFor), next };
  });

  app.get('/reservations/:id', needs('readRides'), async (request) =>
    rideFor(readerOf(request.caller.member), await requestedRide(request)),
  );

  app.get('/reservations/:id/events', needs('readRides'), async (request) => {
    const entries = await entriesOfRide(db, await requestedRide(request));
    const steps = entries.filter(({ status }) => status);
    return { events: steps.map((entry) => statusEventOf(entry, request.caller.member)) };
  });

  app.get('/reservations/:id/history', needs('manageRides'), async (request) => {
    const ride = await requestedRide(request);
    const { limit, after: seq = ride.seq } = parse(historyInput, request.query);
    const history = await entriesOfRide(db, { ...ride, seq }, limit && limit + 1);
    return { next: history.length > limit ? String(history.shift().seq) : null, history };
  });
}
