import { spanOf } from '../overlap.js';
import { slotFor } from '../plan.js';
import { DAY } from '../time.js';
import { createDraft } from './draft.js';
import { whyLeft } from './whyLeft.js';

// Keeps a big day quick, at the cost of very few rides.
const MOST_TRIES = 10;

function idleBefore({ calendar: { slots } }, { start }) {
  let index = slots.length - 1;
  while (index >= 0 && slots[index].start > start) index -= 1;
  return index < 0 ? 100 * DAY : start - slots[index].end;
}

const LEAST_WORKED = { costOf: ({ work }) => work };
const LEAST_IDLE = { costOf: idleBefore };
const FIRST_FREE = { costOf: () => 0, inOwnCar: false };
const FIRST_FREE_IN_OWN_CAR = { costOf: () => 0, borrowing: false };

/** Places a ride that was left over by moving the one suggestion in its way to someone else. */
function makeRoom(draft, slots) {
  const movable = new Map(Array.from(draft.given.keys(), (slot) => [slot.ride, slot]));
  for (const slot of slots.filter((it) => !draft.given.has(it))) {
    let tries = 0;
    for (const driver of draft.suitedTo(slot.ride).owners) {
      const inTheWay = movable.get(driver.obstacleTo(slot)?.ride);
      if (!inTheWay) continue;
      if ((tries += 1) > MOST_TRIES) break;
      const offer = draft.takeBack(inTheWay);
      if (draft.place(slot, FIRST_FREE_IN_OWN_CAR, [driver])) {
        movable.delete(inTheWay.ride);
        if (draft.place(inTheWay, LEAST_IDLE)) break;
        draft.takeBack(slot);
      }
      draft.give(inTheWay, offer);
    }
  }
}

/** Passes each ride on to a driver with less work, where one is free. */
function evenOut(draft, slots) {
  for (const slot of slots.filter((it) => draft.given.has(it))) {
    const { driver } = draft.takeBack(slot);
    draft.place(slot, { ...LEAST_WORKED, under: driver.work + 1 });
  }
}

function bestDraft(input, slots) {
  function draftOf(ordered, way) {
    const draft = createDraft(input);
    for (const slot of ordered) draft.place(slot, way);
    return draft;
  }
  function sharedEvenly(ordered) {
    const draft = createDraft(input);
    return ordered.every((slot) => draft.place(slot, LEAST_WORKED)) && draft;
  }

  const whole = sharedEvenly(slots);
  if (whole) return whole;
  const byEnd = [...slots].sort((a, b) => a.end - b.end);
  const fullest = [
    // Where only times matter, no plan covers more than this one.
    draftOf(byEnd, LEAST_IDLE),
    draftOf(slots, FIRST_FREE_IN_OWN_CAR),
    draftOf(slots, FIRST_FREE),
  ].reduce((a, b) => (b.given.size > a.given.size ? b : a));
  makeRoom(fullest, slots);
  return sharedEvenly(slots.filter((slot) => fullest.given.has(slot))) || fullest;
}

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

  const draft = bestDraft(input, slots);
  evenOut(draft, slots);
  for (const slot of slots) if (!draft.given.has(slot)) draft.place(slot, LEAST_WORKED);

  const answer = { suggestions: [], left: [] };
  for (const slot of wanted) {
    const { id: reservationId, version, carId = null } = slot.ride;
    const { driver, car, borrows } = draft.given.get(slot) ?? {};
    if (driver)
      answer.suggestions.push({
        reservationId,
        version,
        driverId: driver.id,
        carId: borrows ? car.id : carId,
      });
    else answer.left.push({ reservationId, reason: isPast(slot) ? 'past' : whyLeft(slot, draft) });
  }
  return answer;
}
