// Why a driver or a car can't take a ride. The picker, the flags, the schedule and the suggestions all
// ask here. An obstacle is `{reason}` with the `ride`, `timeOff`, `car` or `minutes` behind it.
// Any other ride that touches the time that it `blocks` can't be taken either.
import { carFor } from './fleet.js';
import { slotFor } from './plan.js';
import { isFinished } from './status.js';
import { HOUR, MINUTE } from './time.js';

const SHIFT_BREAK_MS = 8 * HOUR;

/** How far from a ride another can be, and still decide whether its shift is too long. */
export const reachOfShifts = ({ shiftMs }) => shiftMs + SHIFT_BREAK_MS;

/** The most serious first. */
export const REASONS = ['off', 'busy', 'car_off', 'car_in_use', 'seats', 'type', 'gap', 'shift'];

/** A clash raises a question and a flag. The other obstacles are only hints. */
export const isClash = ({ reason }) => reason !== 'gap' && reason !== 'shift';

/** 0 for the most serious obstacle, and highest for none. */
export const mildnessOf = (obstacle) =>
  obstacle ? REASONS.indexOf(obstacle.reason) : REASONS.length;

/** Negative where the two overlap. */
const timeBetween = (a, b) => Math.max(a.start - b.end, b.start - a.end);

function timeOffDuring(slot, { timeOff }) {
  for (const absence of timeOff) if (timeBetween(slot, absence) < 0) return absence;
  return null;
}

/** The unfinished ride that comes closest, if that is within the gap. */
function tooClose(slot, { slots }, gapMs) {
  let closest = null;
  let least = gapMs;
  for (const other of slots) {
    const between = timeBetween(slot, other);
    if (between >= least || other.isDone || other.id === slot.id) continue;
    closest = other;
    least = between;
  }
  return closest;
}

/** Looks at the run of rides that the slot would join. One ride alone is never over the shift. */
function shiftObstacle(slot, { slots }, { shiftMs }) {
  let { start, end } = slot;
  let lastEnd = -Infinity;
  for (const other of slots)
    if (other.end > end && other.start - end < SHIFT_BREAK_MS && other.id !== slot.id)
      ({ end } = other);
  for (let index = slots.length - 1; index >= 0; index -= 1) {
    const other = slots[index];
    if (other.start >= start || start - other.end >= SHIFT_BREAK_MS || other.id === slot.id)
      continue;
    ({ start } = other);
    lastEnd = Math.max(lastEnd, other.end);
  }
  if (end - start <= shiftMs || (start === slot.start && end === slot.end)) return null;
  const blocks = { start: Math.max(start + shiftMs, lastEnd), end: lastEnd + SHIFT_BREAK_MS };
  return { reason: 'shift', minutes: Math.ceil((end - start) / MINUTE), blocks };
}

function rideObstacle(slot, calendar, plan, car) {
  const other = tooClose(slot, calendar, plan.gapMs);
  if (!other) return null;
  const minutes = Math.floor(timeBetween(slot, other) / MINUTE);
  const overlap = car ? 'car_in_use' : 'busy';
  const blocks = { start: other.start - plan.gapMs, end: other.end + plan.gapMs };
  return { reason: minutes < 0 ? overlap : 'gap', ride: other.ride, minutes, car, blocks };
}

export function driverObstacle(slot, calendar, plan) {
  const timeOff = timeOffDuring(slot, calendar);
  if (timeOff) return { reason: 'off', timeOff, blocks: timeOff };
  return rideObstacle(slot, calendar, plan) ?? shiftObstacle(slot, calendar, plan);
}

/** What makes a car the wrong one at any time. */
export function misfitOf({ passengerCount, vehicleType }, car) {
  if (car.seats < passengerCount) return { reason: 'seats', car };
  return vehicleType && car.vehicleType !== vehicleType ? { reason: 'type', car } : null;
}

export function carObstacle(slot, car, plan) {
  const calendar = plan.calendarOf(car.id);
  const timeOff = timeOffDuring(slot, calendar);
  if (timeOff || !car.active) return { reason: 'car_off', car, timeOff, blocks: timeOff };
  const obstacle = rideObstacle(slot, calendar, plan, car);
  return obstacle && isClash(obstacle) ? obstacle : (misfitOf(slot.ride, car) ?? obstacle);
}

const isCarFree = (slot, car, plan) => !misfitOf(slot.ride, car) && !carObstacle(slot, car, plan);

export const freeCarFor = (slot, plan) =>
  plan.carsToLend.find((car) => isCarFree(slot, car, plan)) ?? null;

/**
 * What stands against giving a ride to `{driverId, carId}`, the most serious first. Either may be
 * blank. Each obstacle names the ride that it is `to`, which may be one that is still being booked.
 */
export function obstaclesTo(ride, choice, plan) {
  if (isFinished(ride)) return [];
  const slot = slotFor(ride, plan.now);
  const car = carFor(choice, plan);
  const ofDriver = choice.driverId && driverObstacle(slot, plan.calendarOf(choice.driverId), plan);
  const ofCar = car && carObstacle(slot, car, plan);
  const saysTheSame = ofCar?.ride && ofCar.ride === ofDriver?.ride;
  return [ofDriver, !saysTheSame && ofCar]
    .filter(Boolean)
    .map((obstacle) => ({ ...obstacle, to: ride }))
    .sort((a, b) => mildnessOf(a) - mildnessOf(b));
}

/** The clashes of a ride with the driver and the car that it has. */
export function clashesOf(ride, plan) {
  const clashes = obstaclesTo(ride, { driverId: ride.driverId, carId: ride.usedCarId }, plan);
  // A ride that set off without a car doesn't get the one that its driver was given since.
  return clashes.filter((clash) => isClash(clash) && (!clash.car || ride.usedCarId));
}
