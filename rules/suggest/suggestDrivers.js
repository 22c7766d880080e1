import { carObstacle, driverObstacle, misfitOf } from '../availability.js';
import { addSlot, planOf, removeSlot, slotFor } from '../plan.js';
import { spanOf } from '../span.js';

const idleBefore = ({ calendar }, { start }) =>
  start - (calendar.slots.findLast((other) => other.start <= start)?.end ?? 0);

const LEAST_IDLE = { costOf: idleBefore, prefersOwnCar: true };
const LEAST_WORKED = { costOf: ({ work }) => work, prefersOwnCar: true };
const FIRST_FREE = { costOf: () => 0, prefersOwnCar: false };

/**
 * Drivers for the unassigned rides whose pickup is in `day`, a span: as many as possible, shared
 * evenly. `rides` must also hold those of the days around. Returns the answer of GET /suggestions.
 */
export function suggestDrivers(input) {
  const { rides, day, now } = input;
  const wanted = rides
    .filter(({ status }) => status === 'scheduled')
    .map((ride) => slotFor(ride, now))
    .filter(({ start }) => start >= day.start && start < day.end)
    .sort((a, b) => a.start - b.start || a.ride.number - b.ride.number);
  const isPast = ({ ride }) => spanOf(ride).end <= now;
  const slots = wanted.filter((slot) => !isPast(slot));

  // The fullest of three plans. Where only times matter, no plan covers more than the second.
  const byEnd = [...slots].sort((a, b) => a.end - b.end);
  const [draft] = [
    draftOf(input, slots, LEAST_WORKED),
    draftOf(input, byEnd, LEAST_IDLE),
    draftOf(input, slots, FIRST_FREE),
  ].sort((a, b) => b.given.size - a.given.size);

  // Each ride passes to whoever has least work, which may make room for one that was left.
  for (const slot of slots.filter((it) => draft.given.has(it))) {
    takeBack(slot, draft);
    place(slot, draft, LEAST_WORKED);
  }
  for (const slot of slots) if (!draft.given.has(slot)) place(slot, draft, LEAST_WORKED);

  const answer = { suggestions: [], left: [] };
  for (const slot of wanted) {
    const { id: reservationId, version, carId: chosenCarId } = slot.ride;
    const [driver, car] = draft.given.get(slot) ?? [];
    const carId = chosenCarId ?? (car && car !== driver.usual ? car.id : null);
    if (driver) answer.suggestions.push({ reservationId, version, driverId: driver.id, carId });
    else answer.left.push({ reservationId, reason: isPast(slot) ? 'past' : whyLeft(slot, draft) });
  }
  return answer;
}

const workIn = ({ start, end }, { gapMs }) => end - start + gapMs;

/** Places the slots in turn. Each driver and car has an entry, and a slot is `given` one of each. */
function draftOf({ rides, fleet, driverIds, day, now }, slots, way) {
  const plan = planOf(rides, fleet, now);
  function entryOf(id, usual) {
    const calendar = plan.calendarOf(id);
    const work = calendar.slots
      .filter(({ start, end }) => start < day.end && end > day.start)
      .reduce((sum, slot) => sum + workIn(slot, plan), 0);
    const car = fleet.cars.get(id);
    return { id, car, usual, calendar, work, takenFrom: Infinity, takenUntil: Infinity };
  }
  const cars = new Map([...fleet.cars.keys()].map((id) => [id, entryOf(id)]));
  const drivers = driverIds.map((id) => entryOf(id, cars.get(fleet.usualCars.get(id)?.id)));
  const toLend = fleet.carsToLend.map(({ id }) => cars.get(id));
  const bySize = {};
  const suitedTo = (ride) =>
    (bySize[`${ride.passengerCount} ${ride.vehicleType}`] ??= {
      spares: toLend.filter(({ car }) => !misfitOf(ride, car)),
      owners: drivers.filter(({ usual }) => usual && !misfitOf(ride, usual.car)),
    });
  const carsFor = ({ carId }) => (carId ? [cars.get(carId)] : toLend);
  const draft = { plan, drivers, carsFor, suitedTo, given: new Map() };
  for (const slot of slots) place(slot, draft, way);
  return draft;
}

const obstacleTo = (slot, { car, calendar }, plan) =>
  car ? carObstacle(slot, car, plan) : driverObstacle(slot, calendar, plan);

const isTaken = (entry, { start, end }) => start < entry.takenUntil && end > entry.takenFrom;

/** A big day asks millions of times, mostly about a time that was just refused, so that is kept. */
function isFree(entry, slot, plan) {
  if (!entry || isTaken(entry, slot) || (entry.car && misfitOf(slot.ride, entry.car))) return false;
  const obstacle = obstacleTo(slot, entry, plan);
  if (obstacle?.blocks) ({ start: entry.takenFrom, end: entry.takenUntil } = obstacle.blocks);
  return !obstacle;
}

function cheapestFree(slot, drivers, plan, costOf, { inOwnCar } = {}) {
  let cheapest;
  let least = Infinity;
  for (const driver of drivers) {
    if (isTaken(driver, slot) || (inOwnCar && isTaken(driver.usual, slot))) continue;
    const cost = costOf(driver, slot);
    if (cost >= least || (inOwnCar && !isFree(driver.usual, slot, plan))) continue;
    if (isFree(driver, slot, plan)) [cheapest, least] = [driver, cost];
    if (least === 0) break;
  }
  return cheapest;
}

/** A free driver, in their usual car or else a spare one. Nothing if there is none. */
function offerFor(slot, draft, { costOf, prefersOwnCar }) {
  const { plan, drivers } = draft;
  const cars = draft.carsFor(slot.ride);
  // There is no car to choose: the ride has its own, or the firm has none.
  if (slot.ride.carId || cars.length === 0) {
    const driver = cheapestFree(slot, drivers, plan, costOf);
    return driver && !cars.some((car) => obstacleTo(slot, car, plan)) && [driver, ...cars];
  }
  const { spares, owners } = draft.suitedTo(slot.ride);
  const spare = spares.find((car) => isFree(car, slot, plan));
  if (!spare) return null;
  const owner = prefersOwnCar && cheapestFree(slot, owners, plan, costOf, { inOwnCar: true });
  const driver = owner || cheapestFree(slot, drivers, plan, costOf);
  return driver && [driver, isFree(driver.usual, slot, plan) ? driver.usual : spare];
}

function place(slot, draft, way) {
  const offer = offerFor(slot, draft, way);
  if (!offer) return;
  draft.given.set(slot, offer);
  for (const entry of offer) {
    addSlot(entry.calendar, slot);
    entry.work += workIn(slot, draft.plan);
  }
}

function takeBack(slot, { given, plan }) {
  for (const entry of given.get(slot)) {
    removeSlot(entry.calendar, slot);
    entry.work -= workIn(slot, plan);
    entry.takenFrom = Infinity;
  }
  given.delete(slot);
}

/** The reason of the driver, or else of the car, that comes closest. */
function whyLeft(slot, { plan, drivers, carsFor }) {
  if (drivers.length === 0) return 'no_drivers';
  const cars = carsFor(slot.ride);
  const suited = cars.filter(({ car }) => !misfitOf(slot.ride, car));
  if (cars.length > 0 && suited.length === 0)
    return cars.some(({ car }) => car.seats >= slot.ride.passengerCount) ? 'type' : 'seats';

  const reasonOf = (entry) => obstacleTo(slot, entry, plan).reason;
  if (drivers.some((driver) => isFree(driver, slot, plan)))
    return suited.every((car) => reasonOf(car) === 'car_off') ? 'car_off' : 'car_in_use';
  return ['shift', 'gap', 'busy', 'off'].find((reason) =>
    drivers.some((driver) => reasonOf(driver) === reason),
  );
}
