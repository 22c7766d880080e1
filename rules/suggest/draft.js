import { misfitOf } from '../availability.js';
import { planOf } from '../plan.js';
import { Holder } from './holders.js';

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

  const suitable = new Map();
  /** The cars that a ride could have, if they are free. */
  function carsFor(ride) {
    const need = `${ride.carId} ${ride.passengerCount} ${ride.vehicleType}`;
    if (!suitable.has(need)) {
      const choices = ride.carId ? [fleet.cars.get(ride.carId)] : fleet.carsToLend;
      suitable.set(
        need,
        choices.filter((car) => !misfitOf(ride, car)).map(({ id }) => cars.get(id)),
      );
    }
    return suitable.get(need);
  }

  /** The offer of the free driver who costs least. A car other than their own costs `borrowing` more. */
  function bestOffer(slot, { costOf, borrowing }, candidates = drivers) {
    const needsCar = fleet.carsToLend.length > 0 || slot.ride.carId;
    const freeCar = carsFor(slot.ride).find((car) => !car.obstacleTo(slot));
    if (needsCar && !freeCar) return null;
    const isCarSettled = !needsCar || slot.ride.carId;

    let best = null;
    let least = Infinity;
    for (const driver of candidates) {
      const cost = costOf(driver, slot);
      if (cost >= least) continue;
      const borrows =
        !isCarSettled && (!driver.usualCar || driver.usualCar.obstacleTo(slot) !== null);
      const total = borrows ? cost + borrowing : cost;
      if (total >= least || driver.obstacleTo(slot)) continue;
      best = { driver, car: borrows || isCarSettled ? freeCar : driver.usualCar, borrows };
      least = total;
      if (least <= 0) break;
    }
    return best;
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

  const place = (slot, way, candidates) => give(slot, bestOffer(slot, way, candidates));
  return { plan, drivers, given, carsFor, bestOffer, give, takeBack, place };
}
