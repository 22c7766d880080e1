import { misfitOf } from '../availability.js';
import { planOf } from '../plan.js';
import { Holder } from './Holder.js';

function cheapestFree(drivers, slot, { costOf, under = Infinity }, hasCar) {
  let cheapest = null;
  let least = under;
  for (let index = 0; index < drivers.length && least > 0; index += 1) {
    const driver = drivers[index];
    if (driver.isKnownToBeTaken(slot)) continue;
    const cost = costOf(driver, slot);
    if (cost >= least || (hasCar && !hasCar(driver)) || driver.obstacleTo(slot)) continue;
    cheapest = driver;
    least = cost;
  }
  return cheapest;
}

/**
 * A day's plan, in which rides are tried on drivers. `given` maps each slot that has been placed to
 * its offer, `{driver, car, borrows}`. Nothing is offered against an obstacle.
 */
export function createDraft({ rides, fleet, driverIds, day, now }) {
  const plan = planOf(rides, fleet, now);
  const given = new Map();
  const cars = new Map(Array.from(fleet.cars, ([id, car]) => [id, new Holder(plan, id, car)]));
  const drivers = driverIds.map((id) => new Holder(plan, id));
  for (const driver of drivers) {
    driver.usualCar = cars.get(fleet.usualCars.get(driver.id)?.id) ?? null;
    for (const slot of driver.calendar.slots)
      if (slot.start < day.end && slot.end > day.start) driver.work += driver.workIn(slot);
  }

  const byNeed = new Map();
  /** The `cars` that would suit a ride, and the `owners`: the drivers who need to borrow none for it. */
  function suitedTo(ride) {
    const need = `${ride.carId} ${ride.passengerCount} ${ride.vehicleType}`;
    if (!byNeed.has(need)) {
      const choices = ride.carId ? [fleet.cars.get(ride.carId)] : fleet.carsToLend;
      const suited = choices.filter((car) => !misfitOf(ride, car)).map(({ id }) => cars.get(id));
      const isCarSettled = ride.carId || choices.length === 0;
      const suitedCars = new Set(suited);
      const owners = drivers.filter(({ usualCar }) => isCarSettled || suitedCars.has(usualCar));
      byNeed.set(need, { choices, cars: suited, owners, isCarSettled });
    }
    return byNeed.get(need);
  }

  /**
   * The free driver with the lowest `way.costOf`, which must be `under` any limit. It looks first among
   * those who can go `inOwnCar`, and then `borrowing` one, unless the way turns that off.
   */
  function bestOffer(slot, way, only) {
    const { inOwnCar = true, borrowing = true } = way;
    const { choices, cars: suited, owners, isCarSettled } = suitedTo(slot.ride);
    const isFree = (holder) => !holder.obstacleTo(slot);
    const hasOwnCar = ({ usualCar }) => usualCar !== null && isFree(usualCar);
    const owner = inOwnCar && !isCarSettled && cheapestFree(only ?? owners, slot, way, hasOwnCar);
    if (owner) return { driver: owner, car: owner.usualCar, borrows: false };
    if (!borrowing && !isCarSettled) return null;

    const spare = suited.find(isFree);
    const driver = (spare || choices.length === 0) && cheapestFree(only ?? drivers, slot, way);
    if (!driver) return null;
    const borrows = !isCarSettled && !hasOwnCar(driver);
    return { driver, car: borrows || isCarSettled ? spare : driver.usualCar, borrows };
  }

  /** Says whether there was an offer to take. */
  function give(slot, offer) {
    if (!offer) return false;
    given.set(slot, offer);
    offer.driver.add(slot);
    offer.car?.add(slot);
    return true;
  }

  function takeBack(slot) {
    const offer = given.get(slot);
    given.delete(slot);
    offer.driver.remove(slot);
    offer.car?.remove(slot);
    return offer;
  }

  const place = (slot, way, only) => give(slot, bestOffer(slot, way, only));
  return { plan, drivers, given, suitedTo, bestOffer, give, takeBack, place };
}
