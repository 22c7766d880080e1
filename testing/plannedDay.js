// Generated days to plan, and a dispatcher's simplest way of planning one.
import { obstaclesTo } from '../rules/availability.js';
import { addSlot, planOf, slotFor } from '../rules/plan.js';
import { spanOf } from '../rules/span.js';
import { DAY, HOUR, MINUTE, toInstant } from '../rules/time.js';

const SEATS = { Sedan: 3, SUV: 6, Van: 12 };
const TYPES = ['Sedan', 'Sedan', 'Sedan', 'SUV', 'SUV', 'Van'];
const DURATIONS = [30, 45, 45, 60, 60, 75, 90, 180];

/**
 * A fleet and its unassigned rides, from `random()` and the day's `start`. Pickups peak morning and
 * evening. One driver in ten has no usual car, and one driver or car in eight has time off.
 */
export function plannedDay({ random, start, driverCount, rideCount }) {
  const below = (limit) => Math.floor(random() * limit);
  const pick = (items) => items[below(items.length)];
  const many = (length, make) => Array.from({ length }, (_, index) => make(index));

  const cars = many(driverCount, (index) => {
    const vehicleType = pick(TYPES);
    return { id: `car ${index}`, vehicleType, seats: SEATS[vehicleType], active: true };
  });
  const members = many(driverCount, (index) => ({
    id: `driver ${index}`,
    carId: below(10) === 0 ? null : cars[index].id,
    active: true,
  }));
  const timeOff = [
    ...members.map(({ id }) => ({ memberId: id })),
    ...cars.map(({ id }) => ({ carId: id })),
  ]
    .filter(() => below(8) === 0)
    .map((owner) => {
      const from = start + below(20) * HOUR;
      return { ...owner, from: toInstant(from), to: toInstant(from + (2 + below(14)) * HOUR) };
    });
  const rides = many(rideCount, (number) => {
    const hour = pick([random() * 24, 5 + random() * 6, 14 + random() * 7]);
    const vehicleType = pick(TYPES);
    return {
      id: `ride ${number}`,
      number,
      status: 'scheduled',
      pickupAt: toInstant(start + Math.floor(hour * 12) * 5 * MINUTE),
      durationMin: pick(DURATIONS),
      vehicleType,
      passengerCount: 1 + below(SEATS[vehicleType]),
    };
  });
  return { cars, members, timeOff, rides, day: { start, end: start + DAY } };
}

/** How many rides are left when each, in pickup order, goes to the first free driver, in any car that will do. */
export function leftByFirstFreeDriver({ rides, fleet, driverIds, now }) {
  const plan = planOf(rides, fleet, now);
  const wanted = rides.filter(({ status }) => status === 'scheduled');
  wanted.sort((a, b) => spanOf(a).start - spanOf(b).start || a.number - b.number);
  let left = 0;
  for (const ride of wanted) {
    const isFree = (choice) =>
      obstaclesTo(ride, choice, { ...plan, usualCars: new Map() }).length === 0;
    const driverId = driverIds.find((id) => isFree({ driverId: id }));
    const car = [fleet.usualCars.get(driverId), ...fleet.carsToLend].find(
      (it) => it && isFree({ carId: it.id }),
    );
    if (!driverId || !car) left += 1;
    else for (const id of [driverId, car.id]) addSlot(plan.calendarOf(id), slotFor(ride, now));
  }
  return left;
}
