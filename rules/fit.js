// How well each driver suits some rides, for the picker.
import { freeCarFor, isClash, mildnessOf, obstaclesTo } from './availability.js';
import { carFor } from './fleet.js';
import { addSlot, removeSlot, slotFor } from './plan.js';
import { HOUR } from './time.js';

// A ride further off than this says nothing of where the driver will be.
const NEARBY_MS = 8 * HOUR;

function neighboursOf({ start, end, ride }, { slots }) {
  const others = slots.filter(
    (other) =>
      other.ride.id !== ride.id && other.end > start - NEARBY_MS && other.start < end + NEARBY_MS,
  );
  return {
    before: others.findLast((other) => other.start < start)?.ride,
    after: others.find((other) => other.start >= start)?.ride,
    workMs: others.reduce((sum, other) => sum + other.end - other.start, 0),
  };
}

/** Rides given together must also fit with each other. */
function obstaclesToAll(slots, driverId, plan) {
  const calendar = plan.calendarOf(driverId);
  for (const slot of slots) addSlot(calendar, slot);
  const obstacles = slots.flatMap(({ ride }) =>
    obstaclesTo(ride, { driverId, carId: ride.carId }, plan),
  );
  for (const slot of slots) removeSlot(calendar, slot);
  return obstacles.sort((a, b) => mildnessOf(a) - mildnessOf(b));
}

/**
 * What it would mean to give these rides to a driver: the `obstacles` to any of them, and
 * for the first ride the `car` and the driver's rides `before` and `after`.
 */
export function fitOf(rides, driverId, plan) {
  const slots = rides.map((ride) => slotFor(ride, plan.now));
  return {
    driverId,
    car: carFor({ driverId, carId: rides[0]?.carId }, plan),
    obstacles: obstaclesToAll(slots, driverId, plan),
    ...(rides.length > 0 && neighboursOf(slots[0], plan.calendarOf(driverId))),
  };
}

/** Those with nothing against them, then the mildest obstacles; among equals, the least worked. */
export const bestFitFirst = (a, b) =>
  mildnessOf(b.obstacles[0]) - mildnessOf(a.obstacles[0]) ||
  a.obstacles.length - b.obstacles.length ||
  Boolean(b.car) - Boolean(a.car) ||
  (a.workMs ?? 0) - (b.workMs ?? 0);

/** A free car that suits the ride, where the car is all that clashes. */
export function carInstead(ride, obstacles, plan) {
  const clashes = obstacles.filter(isClash);
  const isOnlyTheCar = clashes.length > 0 && clashes.every(({ car }) => car);
  return isOnlyTheCar ? freeCarFor(slotFor(ride, plan.now), plan) : null;
}
