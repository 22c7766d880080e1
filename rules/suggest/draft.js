import { driverObstacle, freeCarFor, isCarFree } from '../availability.js';
import { addSlot, planOf, removeSlot } from '../plan.js';

/**
 * A day's plan, in which rides are tried on drivers. `given` maps each slot that has been placed to
 * its `{driver, car, borrows}`. Nothing is placed against an obstacle.
 */
export function createDraft({ rides, fleet, driverIds, day, now }) {
  const plan = planOf(rides, fleet, now);
  const given = new Map();
  const workOf = ({ start, end }) => end - start + plan.gapMs;
  const drivers = driverIds.map((id) => {
    const calendar = plan.calendarOf(id);
    const today = calendar.slots.filter(({ start, end }) => start < day.end && end > day.start);
    const work = today.reduce((sum, slot) => sum + workOf(slot), 0);
    return { id, calendar, work, usualCar: plan.usualCars.get(id) };
  });

  function give(slot, offer) {
    given.set(slot, offer);
    offer.driver.work += workOf(slot);
    addSlot(offer.driver.calendar, slot);
    if (offer.car) addSlot(plan.calendarOf(offer.car.id), slot);
  }

  function takeBack(slot) {
    const offer = given.get(slot);
    given.delete(slot);
    offer.driver.work -= workOf(slot);
    removeSlot(offer.driver.calendar, slot);
    if (offer.car) removeSlot(plan.calendarOf(offer.car.id), slot);
    return offer;
  }

  /** Gives a slot to the driver who costs least, if any can take it. Another car costs `borrowing` more. */
  function place(slot, { costOf, borrowing }, candidates = drivers) {
    const chosenCar = plan.cars.get(slot.ride.carId);
    let spareCar = chosenCar ? null : undefined;
    let best = null;
    let least = Infinity;
    for (const driver of candidates) {
      const cost = costOf(driver, slot);
      if (cost >= least || driverObstacle(slot, driver.calendar, plan)) continue;
      const car = chosenCar ?? driver.usualCar;
      if (car ? isCarFree(slot, car, plan) : plan.carsToLend.length === 0) {
        best = { driver, car, borrows: false };
        least = cost;
      } else if (cost + borrowing < least) {
        if (spareCar === undefined) spareCar = freeCarFor(slot, plan);
        if (!spareCar) continue;
        best = { driver, car: spareCar, borrows: true };
        least = cost + borrowing;
      }
    }
    if (best) give(slot, best);
    return Boolean(best);
  }

  return { plan, drivers, given, give, takeBack, place };
}
