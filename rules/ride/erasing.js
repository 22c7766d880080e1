// What is left of a ride and its history once its customer is erased.
import { refuse } from '../refusal.js';
import { isFinished } from '../status.js';
import { ERASED_TEXT, fieldsWhere, RIDE_FIELDS } from './fields.js';
import { revised } from './steps.js';

const PERSONAL = fieldsWhere(({ personal }) => personal);

// Log entries have these at any depth: in a report, a cost, a stop or a refused attempt at one.
const IN_ENTRIES = { location: null, note: '', text: '', passengerName: ERASED_TEXT };

export const refuseErased = () => refuse('not_allowed', 'customers.erase.isClosed');

function withoutPersonal(ride) {
  const left = { ...ride };
  for (const name of PERSONAL) {
    const { erased, blank } = RIDE_FIELDS[name];
    left[name] = erased ? erased(ride[name]) : blank;
  }
  return left;
}

function erasedPart(key, value) {
  if (key === 'message') return { ...value, to: undefined };
  if (key === 'changes')
    return Object.fromEntries(Object.entries(value).filter(([name]) => !PERSONAL.includes(name)));
  return Object.hasOwn(IN_ENTRIES, key) ? IN_ENTRIES[key] : value;
}

/** A log entry, given as JSON, without what it says of the person. */
export const erasedEntryFrom = (json) => JSON.parse(json, erasedPart);

export const eraseRide = (ride, context) => ({
  ride: revised({ ...withoutPersonal(ride), erasedAt: context.now }, context),
  entry: { kind: 'erased' },
});

/** Any later change to an erased ride, such as a tap that syncs late, brings nothing personal back. */
export function keptErased({ ride, entry, refusal }) {
  if (!isFinished(ride)) return refuseErased();
  return { ride: withoutPersonal(ride), entry: erasedEntryFrom(JSON.stringify(entry)), refusal };
}
