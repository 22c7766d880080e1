import { assignmentsInput } from '../../rules/input/planning.js';
import { refuse } from '../../rules/refusal.js';
import { editRide } from '../../rules/ride/office.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { parse } from '../http/refusals.js';
import { writeLot } from '../log/lots.js';
import { recordChange } from '../log/rideChanges.js';
import { readDriverAndCar } from '../reservations/driverAndCar.js';
import { findRide } from '../rows/rides.js';

const MOST_BODY_BYTES = 4 * 1024 * 1024;

async function assign(transaction, by, assignment) {
  const { db, company, now } = transaction;
  const ride = await findRide(db, company.id, assignment.reservationId);
  if (!ride) return refuse('not_found');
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

export default async function assignmentRoutes(app, { log }) {
  app.post(
    '/assignments',
    needs('manageRides', { bodyLimit: MOST_BODY_BYTES }),
    async (request) => {
      const { member, company } = request.caller;
      const { assignments } = parse(assignmentsInput, request.body);
      const results = await writeLot(log, company.id, assignments, (transaction, assignment) =>
        assign(transaction, member, assignment),
      );

      const { t } = localeOf(request);
      const answer = { reservations: [], refused: [] };
      results.forEach(({ ride, refusal }, index) => {
        if (!refusal) return answer.reservations.push(ride);
        const [{ key, params } = refusal] = Object.values(refusal.fields ?? {});
        const { reservationId } = assignments[index];
        answer.refused.push({ reservationId, code: refusal.code, message: t(key, params) });
      });
      return answer;
    },
  );
}
