// A holder is a driver or a car in a draft. A big day asks the rule millions of times, nearly always
// about a time that was just refused, so each holder remembers its last obstacle.
import { carObstacle, driverObstacle } from '../availability.js';
import { addSlot, removeSlot } from '../plan.js';

export class Holder {
  work = 0;
  usualCar = null;
  #obstacle = null;
  #blocker = null;
  #blockedFrom = Infinity;
  #blockedUntil = -Infinity;

  constructor(plan, id, car = null) {
    this.id = id;
    this.car = car;
    this.plan = plan;
    this.calendar = plan.calendarOf(id);
  }

  isKnownToBeTaken(slot) {
    return (
      slot.start < this.#blockedUntil && slot.end > this.#blockedFrom && this.#blocker !== slot.ride
    );
  }

  /** Something that stands against the slot, though not always the most serious thing; else null. */
  obstacleTo(slot) {
    if (this.isKnownToBeTaken(slot)) return this.#obstacle;
    const { car, calendar, plan } = this;
    const obstacle = car ? carObstacle(slot, car, plan) : driverObstacle(slot, calendar, plan);
    if (obstacle?.blocks) {
      this.#obstacle = obstacle;
      this.#blocker = obstacle.ride;
      this.#blockedFrom = obstacle.blocks.start;
      this.#blockedUntil = obstacle.blocks.end;
    }
    return obstacle;
  }

  workIn({ start, end }) {
    return end - start + this.plan.gapMs;
  }

  add(slot) {
    addSlot(this.calendar, slot);
    this.work += this.workIn(slot);
  }

  remove(slot) {
    removeSlot(this.calendar, slot);
    this.work -= this.workIn(slot);
    this.#blockedFrom = Infinity;
  }
}
