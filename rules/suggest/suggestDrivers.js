import { slotFor } from '../plan.js';
import { spanOf } from '../span.js';
import { DAY } from '../time.js';
import { Draft, noCost } from './draft.js';
import { rosterOf } from './roster.js';
import { whyLeft } from './whyLeft.js';

// Keeps a big day quick, at the cost of very few rides.
const MOST_TRIES = 10;

function idleBefore({ calendars }, driver, { start }) {
  const { slots } = calendars[driver];
  let index = slots.length - 1;
  while (index >= 0 && slots[index].start > start) index -= 1;
  return index < 0 ? 100 * DAY : start - slots[index].end;
}

const workOf = ({ work }, driver) => work[driver];

const LEAST_WORKED = { costOf: workOf, inOwnCar: true, borrowing: true };
const LEAST_IDLE = { costOf: idleBefore, inOwnCar: true, borrowing: true };
const FIRST_FREE = { costOf: noCost, inOwnCar: false, borrowing: true };
const FIRST_FREE_IN_OWN_CAR = { costOf: noCost, inOwnCar: true, borrowing: false };

/** Places a ride that was left over by moving the one suggestion in its way to someone else. */
function makeRoom(draft, slots) {
  const movable = new Map(Array.from(draft.given.keys(), (slot) => [slot.ride, slot]));
  for (const slot of slots.filter((it) => !draft.given.has(it))) {
    let tries = 0;
    for (const driver of draft.roster.needs.get(slot).owners) {
      const inTheWay = movable.get(draft.obstacleTo(driver, slot)?.ride);
      if (!inTheWay) continue;
      if ((tries += 1) > MOST_TRIES) break;
      const offer = draft.takeBack(inTheWay);
      if (draft.place(slot, FIRST_FREE_IN_OWN_CAR, Infinity, [driver])) {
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
    draft.place(slot, LEAST_WORKED, draft.work[driver] + 1);
  }
}

function bestDraft(input, slots) {
  const roster = rosterOf(input, slots);
  /** Null as soon as it is clear that fewer than `atLeast` of the slots can be placed this way. */
  function draftOf(ordered, way, atLeast) {
    const draft = new Draft(roster, input.day);
    let possible = ordered.length;
    for (const slot of ordered) {
      if (!draft.place(slot, way)) possible -= 1;
      if (possible < atLeast) return null;
    }
    return draft;
  }
  const sharedEvenly = (ordered) => draftOf(ordered, LEAST_WORKED, ordered.length);

  const whole = sharedEvenly(slots);
  if (whole) return whole;
  // Where only times matter, no plan covers more than this one.
  const byEnd = [...slots].sort((a, b) => a.end - b.end);
  let fullest = draftOf(byEnd, LEAST_IDLE, 0);
  for (const way of [FIRST_FREE_IN_OWN_CAR, FIRST_FREE])
    fullest = draftOf(slots, way, fullest.given.size + 1) ?? fullest;
  makeRoom(fullest, slots);
  return sharedEvenly(slots.filter((slot) => fullest.given.has(slot))) ?? fullest;
}

function choiceOf(ride, { driver, car }, { ids, usualCars }) {
  const isBorrowed = car !== null && car !== usualCars[driver];
  return { driverId: ids[driver], carId: isBorrowed ? ids[car] : (ride.carId ?? null) };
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
    const { id: reservationId, version } = slot.ride;
    const offer = draft.given.get(slot);
    if (offer)
      answer.suggestions.push({
        reservationId,
        version,
        ...choiceOf(slot.ride, offer, draft.roster),
      });
    else answer.left.push({ reservationId, reason: isPast(slot) ? 'past' : whyLeft(slot, draft) });
  }
  return answer;
}
