import { carObstacle, driverObstacle, mildnessOf } from '../availability.js';

/** Why nobody can be given a slot: the reason of the driver, or else the car, that comes closest. */
export function whyLeft(slot, { plan, drivers, carsFor }) {
  if (drivers.length === 0) return 'no_drivers';
  const { carId, passengerCount } = slot.ride;
  const choices = carId ? [plan.cars.get(carId)] : plan.carsToLend;
  const cars = carsFor(slot.ride);
  if (choices.length > 0 && cars.length === 0)
    return choices.some(({ seats }) => seats >= passengerCount) ? 'type' : 'seats';

  let closest = drivers[0];
  let mildest = closest.obstacleTo(slot);
  for (const driver of drivers) {
    if (!mildest) break;
    const obstacle = driver.obstacleTo(slot);
    if (mildnessOf(obstacle) > mildnessOf(mildest)) [closest, mildest] = [driver, obstacle];
  }
  if (mildest) return (driverObstacle(slot, closest.calendar, plan) ?? mildest).reason;
  return cars.every(({ car }) => carObstacle(slot, car, plan).reason === 'car_off')
    ? 'car_off'
    : 'car_in_use';
}
