// Two people's edits of one record, made from the same `base`, as one.
import { dequal } from 'dequal/lite';
import { diffArrays } from 'diff/lib/diff/array.js';

/** Those of `values` that differ from `before`. */
export const changedValues = (before, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !dequal(value, before[name])),
  );

const isIn = (list) => (item) => list.some((other) => dequal(item, other));

/** Each run of `base` that `list` has replaced, as `{start, removed, added}`. */
function replacements(base, list) {
  const runs = [];
  let start = 0;
  let run = null;
  for (const { added, removed, value } of diffArrays(base, list, { comparator: dequal })) {
    if (!added && !removed) run = null;
    else if (!run) runs.push((run = { start, removed: [], added: [] }));
    run?.[added ? 'added' : 'removed'].push(...value);
    if (!added) start += value.length;
  }
  return runs;
}

/**
 * `list` laid over `base`. Each place has the items `inserted` before it and the `items` that stand
 * there now, and the last place is the end. It `isGuessed` where one can't tell which item became
 * which.
 */
function placesOf(base, list) {
  const places = [...base.map((item) => [item]), []].map((items) => ({ inserted: [], items }));
  for (const { start, removed, added } of replacements(base, list)) {
    removed.forEach((item, index) =>
      Object.assign(places[start + index], {
        items: added.slice(index, index + 1),
        isChanged: true,
        hasMoved: isIn(list)(item),
        isGuessed: added.length > 0 && added.length !== removed.length,
      }),
    );
    places[start + removed.length].inserted = added.slice(removed.length);
  }
  return places;
}

function mergeLists(base, mine, theirs) {
  const theirPlaces = placesOf(base, theirs);
  const pairs = placesOf(base, mine).map((place, index) => [place, theirPlaces[index]]);
  const cannotTell = (pair) =>
    pair.some(({ hasMoved }) => hasMoved) ||
    (pair.every(({ isChanged }) => isChanged) && pair.some(({ isGuessed }) => isGuessed));
  if (pairs.some(cannotTell)) return { mine, theirs };

  const preferring = (side) =>
    pairs.flatMap((pair) => {
      const [my, their] = pair;
      const { items } = pair[side].isChanged ? pair[side] : pair[1 - side];
      const onlyMine = my.inserted.filter((item) => !isIn(their.inserted)(item));
      return [...their.inserted, ...onlyMine, ...items];
    });
  return { mine: preferring(0), theirs: preferring(1) };
}

/** The value if I win, and if they do. The two are alike unless the edits clash. */
function mergeValue(base, mine, theirs) {
  if (dequal(mine, base)) return { mine: theirs, theirs };
  const areLists = [base, mine, theirs].every(Array.isArray);
  return areLists ? mergeLists(base, mine, theirs) : { mine, theirs };
}

/**
 * Their changes under mine. Lists merge item by item, and anything else is one value.
 * - `values` has both, with mine wherever they clash;
 * - `changes` lists theirs, as `{name, from, to}`;
 * - `clashes` lists what both changed, as `{name, mine, theirs}`, for me to choose between.
 *
 * `unanswered` holds the values of my own saves that got no answer. What they set is nobody else's
 * change, and `hasOwnSave` says that some was found. `isSame(values, name, other)` says whether
 * `other` is only another way to write `values[name]`.
 */
export function mergeValues({
  base,
  mine,
  theirs,
  unanswered = [],
  isSame = (values, name, other) => dequal(values[name], other),
}) {
  const merged = { values: { ...mine }, changes: [], clashes: [], hasOwnSave: false };
  for (const [name, to] of Object.entries(changedValues(base, theirs))) {
    if (unanswered.some((sent) => !dequal(sent[name], base[name]) && isSame(sent, name, to))) {
      merged.hasOwnSave = true;
      if (isSame(mine, name, to)) merged.values[name] = to;
      continue;
    }
    const sides = mergeValue(base[name], mine[name], to);
    merged.changes.push({ name, from: base[name], to });
    merged.values[name] = sides.mine;
    if (!isSame({ ...mine, [name]: sides.mine }, name, sides.theirs))
      merged.clashes.push({ name, ...sides });
  }
  return merged;
}
