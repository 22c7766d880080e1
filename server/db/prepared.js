class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * A hot query, compiled once, for the kind of database that first runs it. `build(db, slots)` puts
 * `slots.name` where a value goes; the result is `(db, values) => rows`.
 */
export function prepared(build) {
  let query;
  return async (db, values) => {
    query ??= build(db, slots).compile();
    const parameters = query.parameters.map((it) => (it instanceof Slot ? values[it.name] : it));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/** A slot for each of these columns, named after it. */
export const columnSlots = (...names) =>
  Object.fromEntries(names.map((name) => [name, slots[name]]));
