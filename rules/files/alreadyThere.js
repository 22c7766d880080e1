// Which of a file's rides the company already has, so that importing it again doubles nothing.
import { keyOf } from './cells.js';

/** What a ride, stored or from a file, is compared by. */
export function marksOf({ reference, customerName, pickupAt, passengerName, pickup, dropoff }) {
  const booking = [keyOf(reference), keyOf(customerName), pickupAt].join();
  const route = [pickup, dropoff].map((address) => keyOf(address?.text ?? '')).join();
  return {
    reference: keyOf(reference),
    booking,
    route,
    whole: [booking, route, keyOf(passengerName)].join(),
  };
}

function groupedBy(items, mark) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item[mark])) groups.set(item[mark], []);
    groups.get(item[mark]).push(item);
  }
  return groups;
}

/**
 * Pairs each of a file's rides with the stored one that it stands for, if any: a Map. Both lists hold
 * `marksOf` with an `id`, which a row always makes alike, and the stored ones say if they were `imported`.
 * The closest are paired first, so that of alike rows the one that is missing is left over.
 */
export function pairWithStored(rows, stored) {
  const pairs = new Map();
  const free = new Set(stored);
  const unpaired = () => rows.filter((row) => !pairs.has(row));
  const pair = (row, ride) => free.delete(ride) && pairs.set(row, ride);

  for (const mark of ['id', 'whole', 'booking']) {
    const groups = groupedBy(free, mark);
    for (const row of unpaired()) pair(row, groups.get(row[mark])?.pop());
  }

  const byReference = groupedBy(stored, 'reference');
  for (const row of unpaired()) {
    const named = byReference.get(row.reference);
    const isSameRide =
      row.reference && named?.length === 1 && named[0].imported && named[0].route === row.route;
    if (isSameRide) pair(row, named[0]);
  }
  return pairs;
}
