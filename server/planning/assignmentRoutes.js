import { Readable } from 'node:stream';
import { assignmentsInput, cancellationsInput } from '../../rules/input/planning.js';
import { refuse } from '../../rules/refusal.js';
import { OFFICE } from '../../rules/ride/fields.js';
import { editRide, setStatus } from '../../rules/ride/office.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { parse } from '../http/refusals.js';
import { JSON_TYPE } from '../http/requests.js';
import { writeLot } from '../log/lots.js';
import { recordChange } from '../log/rideChanges.js';
import { readDriverAndCar } from '../reservations/driverAndCar.js';
import { expectMember } from '../rows/members.js';
import { expectRide, findRide, rideJsonFor } from '../rows/rides.js';
import { letOthersIn } from '../timeLimit.js';

const MOST_BODY_BYTES = 4 * 1024 * 1024;
const READ_AHEAD = 20;
const RIDES_PER_PIECE = 200;

async function assign(transaction, by, ride, assignment) {
  const { now } = transaction;
  const { version, driverId = ride.driverId, carId = ride.carId } = assignment;
  const isAsAsked = driverId === ride.driverId && carId === ride.carId;
  // After a lost answer, the sender's own change is nobody else's.
  const isOwnRepeat = isAsAsked && ride.version === version + 1 && ride.updatedBy === by.id;
  if (version !== ride.version && !isOwnRepeat) return refuse('stale_version');
  if (isAsAsked) return { ride };
  if (ride.status === 'in_progress' && driverId !== ride.driverId)
    return refuse('not_allowed', 'planning.input.passengerAboard');

  const { fields, refusal } = await readDriverAndCar(transaction, { driverId, carId }, ride);
  if (refusal) return { refusal };
  return recordChange(transaction, by, ride, editRide(ride, { ...ride, ...fields }, { by, now }));
}

function cancel(transaction, by, ride, { version }) {
  if (ride.status === 'cancelled') return { ride };
  if (version !== ride.version) return refuse('stale_version');
  if (ride.status === 'completed') return refuse('not_allowed', 'schedule.cancel.completed');
  const { now } = transaction;
  return recordChange(transaction, by, ride, setStatus(ride, { status: 'cancelled' }, { by, now }));
}

/** The answer in pieces, since 10,000 rides as one would hold up taps for most of a second. */
async function* jsonOf({ reservations, refused }) {
  yield '{"reservations":[';
  for (let start = 0; start < reservations.length; start += RIDES_PER_PIECE) {
    const rides = reservations.slice(start, start + RIDES_PER_PIECE);
    yield `${start > 0 ? ',' : ''}${rides.map((ride) => rideJsonFor(OFFICE, ride))}`;
    await letOthersIn();
  }
  yield `],"refused":${JSON.stringify(refused)}}`;
}

/** Each takes a list of that name, in which an item is refused alone. */
const BULK_ROUTES = [
  { name: 'assignments', schema: assignmentsInput, act: assign },
  { name: 'cancellations', schema: cancellationsInput, act: cancel },
];

export default async function assignmentRoutes(app, { log }) {
  const options = needs('manageRides', { bodyLimit: MOST_BODY_BYTES });
  for (const { name, schema, act } of BULK_ROUTES) {
    app.post(`/${name}`, options, async (request, reply) => {
      const { member, company } = request.caller;
      const items = parse(schema, request.body)[name];
      const results = await writeLot(log, company.id, items, async (transaction, item, index) => {
        for (const { reservationId, driverId } of items.slice(index, index + READ_AHEAD)) {
          expectRide(transaction.db, company.id, reservationId);
          if (driverId) expectMember(transaction.db, company.id, driverId);
        }
        const ride = await findRide(transaction.db, company.id, item.reservationId);
        return ride ? act(transaction, member, ride, item) : refuse('not_found');
      });

      const { t } = localeOf(request);
      const answer = { reservations: [], refused: [] };
      results.forEach(({ ride, refusal }, index) => {
        if (!refusal) return answer.reservations.push(ride);
        const [{ key, params } = refusal] = Object.values(refusal.fields ?? {});
        const { reservationId } = items[index];
        answer.refused.push({ reservationId, code: refusal.code, message: t(key, params) });
      });
      return reply.type(JSON_TYPE).send(Readable.from(jsonOf(answer), { objectMode: false }));
    });
  }
}
