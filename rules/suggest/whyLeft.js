import { carObstacle, driverObstacle, mildnessOf, misfitOf } from '../availability.js';

const mildest = (obstacles) => obstacles.reduce((a, b) => (mildnessOf(b) > mildnessOf(a) ? b : a));

/** Why nobody can be given a slot: the reason of the driver, or else the car, that comes closest. */
export function whyLeft(slot, { plan, drivers }) {
  if (drivers.length === 0) return 'no_drivers';
  const chosenCar = plan.cars.get(slot.ride.carId);
  const cars = chosenCar ? [chosenCar] : plan.carsToLend;
  const misfit = cars.length > 0 && mildest(cars.map((car) => misfitOf(slot.ride, car)));
  const obstacle =
    misfit || mildest(drivers.map(({ calendar }) => driverObstacle(slot, calendar, plan)));
  if (obstacle) return obstacle.reason;

  const isAway = (car) =>
    misfitOf(slot.ride, car) || carObstacle(slot, car, plan).reason === 'car_off';
  return cars.every(isAway) ? 'car_off' : 'car_in_use';
}
