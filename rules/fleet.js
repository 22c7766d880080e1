import { HOUR, MINUTE } from './time.js';

export const PLANNING_DEFAULTS = { gapMinutes: 30, shiftHours: 12 };

/**
 * What planning needs to know of a company, from the API's lists: `cars` by id, retired ones too,
 * `usualCars` by driver, and `timeOff` by driver or car, each with its `start` and `end`.
 * `carsToLend` are the working ones, with those that nobody will miss first.
 */
export function fleetOf({ company, members = [], cars = [], timeOff = [] }) {
  const { gapMinutes, shiftHours } = { ...PLANNING_DEFAULTS, ...company };
  const carsById = new Map(cars.map((car) => [car.id, car]));
  const usualCars = new Map(members.map(({ id, carId }) => [id, carsById.get(carId)]));
  const spokenFor = new Set(members.filter(({ active }) => active).map(({ carId }) => carId));

  const absences = new Map();
  for (const absence of timeOff) {
    const id = absence.memberId ?? absence.carId;
    if (!absences.has(id)) absences.set(id, []);
    absences
      .get(id)
      .push({ start: Date.parse(absence.from), end: Date.parse(absence.to), ...absence });
  }

  return {
    gapMs: gapMinutes * MINUTE,
    shiftMs: shiftHours * HOUR,
    cars: carsById,
    usualCars,
    timeOff: absences,
    carsToLend: cars
      .filter(({ active }) => active)
      .sort((a, b) => spokenFor.has(a.id) - spokenFor.has(b.id) || a.seats - b.seats),
  };
}

/** The car that a ride gets with this driver: the one chosen for it, or else their usual one. */
export const carFor = ({ driverId, carId }, fleet) =>
  carId ? fleet.cars.get(carId) : fleet.usualCars.get(driverId);
