const MOST_ITEMS_PER_QUERY = 64;

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * A hot query, compiled once for each kind of database that runs it. `build(db, slots)` puts
 * `slots.name` where a value goes; the result is `(db, values) => rows`.
 */
export function prepared(build) {
  const byKind = new Map();
  return async (db, values) => {
    const kind = db.introspection.constructor;
    if (!byKind.has(kind)) byKind.set(kind, build(db, slots).compile());
    const compiled = byKind.get(kind);
    const { sql, query, queryId } = compiled;
    const parameters = compiled.parameters.map((it) => (it instanceof Slot ? values[it.name] : it));
    return (await db.executeQuery({ sql, query, queryId, parameters })).rows;
  };
}

/**
 * The same for a query about each item of a list. `build(db, slots, items)` also gets a slot for
 * each item; the result is `(db, values, list) => rows`. A long list takes several queries.
 */
export function preparedForList(build) {
  const byLength = [];
  return async (db, values, list) => {
    const rows = [];
    for (let start = 0; start < list.length; start += MOST_ITEMS_PER_QUERY) {
      const items = list.slice(start, start + MOST_ITEMS_PER_QUERY);
      byLength[items.length] ??= preparedFor(items.length);
      rows.push(...(await byLength[items.length](db, Object.assign(items, values))));
    }
    return rows;
  };

  function preparedFor(length) {
    const items = Array.from({ length }, (_, index) => slots[index]);
    return prepared((db) => build(db, slots, items));
  }
}

/** The same for storing a few hundred rows, which all have the same columns: `(db, rows)`. */
export function preparedForRows(build) {
  const byLength = [];
  return (db, rows) => {
    const names = Object.keys(rows[0]);
    const slotsOf = (_, row) =>
      Object.fromEntries(names.map((name, place) => [name, slots[row * names.length + place]]));
    byLength[rows.length] ??= prepared((db) => build(db, rows.map(slotsOf)));
    const values = [];
    for (const row of rows) for (const name of names) values.push(row[name]);
    return byLength[rows.length](db, values);
  };
}

/** A slot for each of these columns, named after it. */
export const columnSlots = (...names) =>
  Object.fromEntries(names.map((name) => [name, slots[name]]));
