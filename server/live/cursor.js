import { isOffice } from '../../rules/access.js';
import { OFFICE } from '../../rules/ride/fields.js';

// Past this, loading the lists again is quicker than reading the log.
const MOST_ENTRIES_BEHIND = 100_000;

export const audienceOf = (member) => (isOffice(member) ? OFFICE : member.id);

const prefixFor = (member, epoch) => `${epoch}.${audienceOf(member)}.`;

export const cursorFor = (member, { epoch, seq }) => `${prefixFor(member, epoch)}${seq}`;

/** The `seq` in a cursor; null if it can't be served to this member from this log. */
export function seqOf(cursor, member, head) {
  const prefix = prefixFor(member, head.epoch);
  const digits = cursor.slice(prefix.length);
  if (!cursor.startsWith(prefix) || !/^\d{1,15}$/.test(digits)) return null;
  const behind = head.seq - Number(digits);
  return behind >= 0 && behind <= MOST_ENTRIES_BEHIND ? Number(digits) : null;
}
