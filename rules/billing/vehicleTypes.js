import { nameKey, rateKey } from './quote.js';

/**
 * Each vehicle type that a new list lacks, as `{from, to}`, where `to` is null if it was deleted.
 * Unless `renames` says which became which, a new name in an old one's place is its new name.
 */
export function typeChangesOf(before, after, renames) {
  const isNew = (type) => after.includes(type) && !before.includes(type);
  const successorOf = (from) =>
    renames ? renames.find((it) => it.from === from)?.to : after[before.indexOf(from)];
  return before
    .filter((type) => !after.includes(type))
    .map((from) => {
      const respelled = after.find((type) => nameKey(type) === nameKey(from));
      return { from, to: respelled ?? [successorOf(from)].find(isNew) ?? null };
    });
}

/** The rates under the new names, and without those of a deleted type. */
export function withTypeChanges(rates, changes) {
  function follow(rate) {
    const change = changes.find(({ from }) => nameKey(from) === nameKey(rate.vehicleType));
    if (!change) return rate;
    return change.to ? { ...rate, vehicleType: change.to } : [];
  }
  // A rate may already have borne the new name.
  const followAll = (list) => [
    ...new Map(list.flatMap(follow).map((rate) => [rateKey(rate), rate])).values(),
  ];
  return { ...rates, vehicles: followAll(rates.vehicles), routes: followAll(rates.routes) };
}
