// What drivers and the office do to a saved ride. Each function runs inside `log.write`.
import { randomUUID } from 'node:crypto';
import { isDriverOf, may } from '../../rules/access.js';
import { refuse } from '../../rules/refusal.js';
import { correctTimes } from '../../rules/ride/corrections.js';
import { addCost, correctCost, removeCost } from '../../rules/ride/costs.js';
import { decideLateRecord } from '../../rules/ride/lateDecision.js';
import { keepIfLate, lateRecordsOf } from '../../rules/ride/lateRecords.js';
import { setStatus } from '../../rules/ride/office.js';
import { answerReport, openReport } from '../../rules/ride/reports.js';
import { markSeen, markTold } from '../../rules/ride/seen.js';
import { tickStop } from '../../rules/ride/stops.js';
import { applyTap, trustedTime } from '../../rules/ride/taps.js';
import { rankOf } from '../../rules/status.js';
import { updateCarOf } from '../cars/rideCars.js';
import { entriesOfRide } from '../log/entries.js';
import { onlyOnce } from './outcomes.js';
import { recordChange } from '../log/rideChanges.js';
import { findMember } from '../rows/members.js';
import { findRide } from '../rows/rides.js';

async function everDrove(db, member, ride) {
  if (isDriverOf(member, ride)) return true;
  return (await entriesOfRide(db, ride)).some(({ driverBefore }) => driverBefore === member.id);
}

const actionFrom = (rule) =>
  async function act(transaction, by, reservationId, input) {
    const { db, company, now } = transaction;
    const ride = await findRide(db, company.id, reservationId);
    if (!ride) return refuse('not_found');

    const context = { by, now, company };
    const result = rule(ride, input, context);
    // A stranger to the ride can't write in its history.
    if (result.refusal && !(await everDrove(db, by, ride))) return { refusal: result.refusal };
    const stored = await recordChange(transaction, by, ride, keepIfLate(result, context));
    const startsAgain =
      !stored.refusal &&
      (stored.ride.driverId !== ride.driverId || rankOf(stored.ride.status) < rankOf(ride.status));
    return startsAgain ? updateCarOf(transaction, by, stored.ride, ride) : stored;
  };

const fromDevice = (rule) => (ride, input, context) =>
  rule(
    ride,
    { ...input, id: input.id ?? randomUUID(), at: trustedTime(input.at, context.now) },
    context,
  );

const unlessStale = (rule) => (ride, input, context) =>
  (input.version ?? ride.version) === ride.version
    ? rule(ride, input, context)
    : refuse('stale_version');

const tap = fromDevice(applyTap);
const setByOffice = unlessStale(setStatus);

function changeStatus(ride, input, context) {
  const { status, at, asDriver, version } = input;
  if (asDriver || !may(context.by, 'manageRides')) return tap(ride, input, context);
  return setByOffice(ride, { status, version, at: at && trustedTime(at, context.now) }, context);
}

const addInCurrency = (ride, cost, context) =>
  addCost(ride, { ...cost, currency: cost.currency ?? context.company.currency }, context);

const see = actionFrom(fromDevice(markSeen));

/** Anyone who has had the ride may repeat a "seen", which then changes nothing. */
export async function seenAction(...input) {
  const { ride, refusal } = await see(...input);
  return ride ? { ride } : { refusal };
}

export const statusAction = onlyOnce(actionFrom(changeStatus));
export const reportAction = onlyOnce(actionFrom(fromDevice(openReport)));
export const toldAction = actionFrom(markTold);
export const answerAction = actionFrom(answerReport);
export const timesAction = actionFrom(unlessStale(correctTimes));
export const stopAction = onlyOnce(actionFrom(fromDevice(tickStop)));
export const costAction = onlyOnce(actionFrom(fromDevice(addInCurrency)));
export const costChangeAction = actionFrom(correctCost);
export const costRemovalAction = actionFrom(removeCost);

const decideLateTaps = actionFrom(unlessStale(decideLateRecord));

/** A driver who gets the ride back may have been renamed since they tapped. */
export async function lateTapsAction(transaction, by, reservationId, input) {
  const { db, company } = transaction;
  const ride = await findRide(db, company.id, reservationId);
  const names = {};
  for (const { memberId } of ride ? lateRecordsOf(ride) : [])
    names[memberId] = (await findMember(db, company.id, memberId))?.displayName;
  return decideLateTaps(transaction, by, reservationId, { ...input, names });
}
