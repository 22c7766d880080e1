import { misfitOf } from '../availability.js';
import { planOf } from '../plan.js';

/**
 * What all drafts of a day share. Each driver and car is a number, its place in `ids`. `needs` has,
 * by slot, the cars to choose from, those that are `suited`, and the `owners` whose usual car is.
 */
export function rosterOf({ rides, fleet, driverIds, now }, slots) {
  const ids = [...driverIds, ...fleet.cars.keys()];
  const numbers = new Map(ids.map((id, number) => [id, number]));
  const drivers = [...driverIds.keys()];
  const usualCars = driverIds.map((id) => numbers.get(fleet.usualCars.get(id)?.id));

  const byKind = new Map();
  function needOf(ride) {
    const kind = `${ride.carId} ${ride.passengerCount} ${ride.vehicleType}`;
    if (!byKind.has(kind)) {
      const choices = ride.carId ? [fleet.cars.get(ride.carId)] : fleet.carsToLend;
      const suited = choices.filter((car) => !misfitOf(ride, car)).map(({ id }) => numbers.get(id));
      const isCarSettled = Boolean(ride.carId) || choices.length === 0;
      const suitedCars = new Set(suited);
      const owners = drivers.filter((driver) => isCarSettled || suitedCars.has(usualCars[driver]));
      byKind.set(kind, { choices, suited, owners, isCarSettled });
    }
    return byKind.get(kind);
  }

  const needs = new Map(slots.map((slot) => [slot, needOf(slot.ride)]));
  const cars = ids.map((id) => fleet.cars.get(id));
  return { ids, numbers, drivers, cars, usualCars, needs, booked: planOf(rides, fleet, now) };
}
