import { carObstacle, driverObstacle } from '../availability.js';
import { addSlot, removeSlot } from '../plan.js';

export const noCost = () => 0;

/**
 * A day's plan, in which rides are tried on a roster's drivers. `given` maps each slot that has been
 * placed to its offer, `{driver, car}`. Nothing is offered against an obstacle.
 *
 * A big day asks the rule millions of times, nearly always about a time that was just refused. So
 * the last obstacle of each driver and car is kept, with the time that it blocks in flat arrays.
 */
export class Draft {
  given = new Map();

  constructor(roster, day) {
    const { ids, numbers, drivers, booked } = roster;
    this.roster = roster;
    this.calendars = ids
      .map(booked.calendarOf)
      .map(({ slots, timeOff }) => ({ slots: [...slots], timeOff }));
    this.plan = { ...booked, calendarOf: (id) => this.calendars[numbers.get(id)] };
    this.lastObstacles = Array(ids.length).fill(null);
    this.takenFrom = new Float64Array(ids.length).fill(Infinity);
    this.takenUntil = new Float64Array(ids.length);
    this.work = new Float64Array(drivers.length);
    for (const driver of drivers)
      for (const slot of this.calendars[driver].slots)
        if (slot.start < day.end && slot.end > day.start) this.work[driver] += this.workIn(slot);
  }

  workIn({ start, end }) {
    return end - start + this.plan.gapMs;
  }

  askRule(number, slot) {
    const car = this.roster.cars[number];
    const obstacle = car
      ? carObstacle(slot, car, this.plan)
      : driverObstacle(slot, this.calendars[number], this.plan);
    if (obstacle?.blocks) {
      this.lastObstacles[number] = obstacle;
      this.takenFrom[number] = obstacle.blocks.start;
      this.takenUntil[number] = obstacle.blocks.end;
    }
    return obstacle;
  }

  isKnownTaken(number, start, end) {
    return start < this.takenUntil[number] && end > this.takenFrom[number];
  }

  /** Something that stands against the slot, though not always the most serious thing; else null. */
  obstacleTo(number, slot) {
    return this.isKnownTaken(number, slot.start, slot.end)
      ? this.lastObstacles[number]
      : this.askRule(number, slot);
  }

  /** The free one with the lowest cost that is `under` the limit. With `cars`, theirs must be free too. */
  cheapestFree(numbers, slot, costOf, under, cars) {
    const { start, end } = slot;
    let cheapest = null;
    let least = under;
    for (let index = 0; index < numbers.length && least > 0; index += 1) {
      const number = numbers[index];
      if (this.isKnownTaken(number, start, end)) continue;
      if (cars && this.isKnownTaken(cars[number], start, end)) continue;
      const cost = costOf(this, number, slot);
      if (cost >= least || this.askRule(number, slot)) continue;
      if (cars && this.askRule(cars[number], slot)) continue;
      cheapest = number;
      least = cost;
    }
    return cheapest;
  }

  firstFree(numbers, slot) {
    return this.cheapestFree(numbers, slot, noCost, Infinity);
  }

  /**
   * The free driver with the lowest `way.costOf`. It looks first among those who can go `inOwnCar`,
   * and then `borrowing` one, as far as the way allows.
   */
  bestOffer(slot, { costOf, inOwnCar, borrowing }, under, only) {
    const { drivers, usualCars, needs } = this.roster;
    const { suited, owners, choices, isCarSettled } = needs.get(slot);
    if (isCarSettled) {
      // A chosen car holds this very ride already, which a kept obstacle may be about.
      const [car = null] = suited;
      if (choices.length > 0 && (car === null || this.askRule(car, slot))) return null;
      const driver = this.cheapestFree(only ?? drivers, slot, costOf, under);
      return driver === null ? null : { driver, car };
    }

    const owner = inOwnCar
      ? this.cheapestFree(only ?? owners, slot, costOf, under, usualCars)
      : null;
    if (owner !== null) return { driver: owner, car: usualCars[owner] };
    const spare = borrowing ? this.firstFree(suited, slot) : null;
    if (spare === null) return null;
    const driver = this.cheapestFree(only ?? drivers, slot, costOf, under);
    if (driver === null) return null;
    const usual = usualCars[driver];
    return { driver, car: suited.includes(usual) && !this.obstacleTo(usual, slot) ? usual : spare };
  }

  /** Says whether there was an offer to take. */
  place(slot, way, under = Infinity, only = null) {
    const offer = this.bestOffer(slot, way, under, only);
    if (offer) this.give(slot, offer);
    return offer !== null;
  }

  give(slot, offer) {
    this.given.set(slot, offer);
    this.work[offer.driver] += this.workIn(slot);
    addSlot(this.calendars[offer.driver], slot);
    if (offer.car !== null) addSlot(this.calendars[offer.car], slot);
  }

  takeBack(slot) {
    const offer = this.given.get(slot);
    this.given.delete(slot);
    this.work[offer.driver] -= this.workIn(slot);
    for (const number of offer.car === null ? [offer.driver] : [offer.driver, offer.car]) {
      removeSlot(this.calendars[number], slot);
      this.takenFrom[number] = Infinity;
    }
    return offer;
  }
}
