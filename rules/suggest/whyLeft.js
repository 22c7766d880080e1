import { carObstacle, driverObstacle, REASONS } from '../availability.js';

/** Why nobody can be given a slot: the reason of the driver, or else the car, that comes closest. */
export function whyLeft(slot, { plan, drivers, suitedTo }) {
  if (drivers.length === 0) return 'no_drivers';
  const { choices, cars } = suitedTo(slot.ride);
  if (choices.length > 0 && cars.length === 0)
    return choices.some(({ seats }) => seats >= slot.ride.passengerCount) ? 'type' : 'seats';

  const byReason = new Map();
  const isAnyFree = drivers.some((driver) => {
    const obstacle = driver.obstacleTo(slot);
    if (obstacle && !byReason.has(obstacle.reason)) byReason.set(obstacle.reason, driver);
    return !obstacle;
  });
  if (!isAnyFree) {
    const mildest = REASONS.findLast((reason) => byReason.has(reason));
    return driverObstacle(slot, byReason.get(mildest).calendar, plan)?.reason ?? mildest;
  }
  return cars.every(({ car }) => carObstacle(slot, car, plan).reason === 'car_off')
    ? 'car_off'
    : 'car_in_use';
}
