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

/**
 * The rates under the new names, and without those of a deleted type. Their `renamedTypes` lead from
 * each former name to today's, until the list of `types` has that name again.
 */
export function withTypeChanges(rates, changes, types) {
  const newNameOf = (type) =>
    (changes.find(({ from }) => nameKey(from) === nameKey(type)) ?? { to: type }).to;
  function follow(rate) {
    const vehicleType = newNameOf(rate.vehicleType);
    return vehicleType ? { ...rate, vehicleType } : [];
  }
  const renamedTypes = (rates.renamedTypes ?? [])
    .map(({ from, to }) => ({ from, to: newNameOf(to) }))
    .concat(changes)
    .filter(({ from, to }) => to && !types.map(nameKey).includes(nameKey(from)));
  // A rate may already have borne the new name.
  const followAll = (list) => [
    ...new Map(list.flatMap(follow).map((rate) => [rateKey(rate), rate])).values(),
  ];
  return {
    ...rates,
    vehicles: followAll(rates.vehicles),
    routes: followAll(rates.routes),
    renamedTypes,
  };
}
