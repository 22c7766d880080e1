// Emails and texts to customers: which a log entry calls for, and whether one is still worth sending.
// `history` is always the ride's log entries, oldest first.
import { keepsChange } from './notices.js';
import { CUSTOMER } from './ride/fields.js';
import { newsFor } from './ride/readers.js';
import { isFinished, rankOf } from './status.js';
import { DAY, HOUR, MINUTE } from './time.js';

export const MESSAGE_CHANNELS = ['email', 'text'];

const isAhead = ({ ride, now }) => !isFinished(ride) && Date.parse(ride.pickupAt) > now - HOUR;

/** An online request counts as confirmed from its first driver on. */
const wasConfirmedBefore = ({ entry, ride, history }) =>
  !ride.bookedOnline || history.some(({ seq, driverAfter }) => seq < entry.seq && driverAfter);

const reinstates = ({ kind, changes }) =>
  changes?.status?.from === 'cancelled' && kind !== 'late_used';

const carReaches = (status) => ({
  to: 'passenger',
  lifetimeMs: 15 * MINUTE,
  // From when it happened: a tap can sync long after.
  since: (entry) => entry.at,
  follows: ({ kind, status: reached, changes }) =>
    reached === status &&
    (kind === 'tapped' || rankOf(changes?.status?.from ?? status) < rankOf(status)),
  holds: ({ entry, ride }) => ride.status === status && ride.driverId === entry.driverAfter,
});

const KINDS = {
  confirmed: {
    follows: (entry, { bookedOnline }) =>
      reinstates(entry) ||
      (bookedOnline ? entry.driverAfter && !entry.driverBefore : entry.kind === 'booked'),
    holds(facts) {
      const { entry, history } = facts;
      // Restoring the ride since then has sent a confirmation of its own.
      if (history.some((later) => later.seq > entry.seq && reinstates(later))) return false;
      const isNews = wasConfirmedBefore(facts)
        ? entry.kind === 'booked' || reinstates(entry)
        : entry.driverAfter !== null;
      return isNews && isAhead(facts);
    },
  },
  changed: {
    follows: (entry, ride) => newsFor(CUSTOMER, entry.changes, ride).length > 0,
    holds: (facts) =>
      wasConfirmedBefore(facts) &&
      isAhead(facts) &&
      keepsChange(facts.ride, facts.entry, newsFor(CUSTOMER, facts.entry.changes, facts.ride)),
  },
  cancelled: {
    follows: ({ changes }) => changes?.status?.to === 'cancelled',
    // A no-show is told; someone whose ride of last week is being tidied up is not.
    holds: ({ ride, now }) =>
      ride.status === 'cancelled' && Date.parse(ride.pickupAt) > now - 6 * HOUR,
  },
  on_the_way: carReaches('on_the_way'),
  arrived: carReaches('waiting_at_pickup'),
};

/** What can be turned on for each channel: the customer's messages, and the driver's reminder. */
export const MESSAGE_KINDS = [...Object.keys(KINDS), 'unseen'];

/** The `{kind, dueAt, expiresAt}` of each message that may follow an entry, among `kinds`. */
export const messagesFor = (entry, ride, kinds) =>
  kinds
    .filter((kind) => !entry.quiet && KINDS[kind]?.follows(entry, ride))
    .map((kind) => {
      const { delayMs = 0, lifetimeMs = DAY, since } = KINDS[kind];
      const dueAt = Date.parse(entry.receivedAt) + delayMs;
      return { kind, dueAt, expiresAt: (since ? Date.parse(since(entry)) : dueAt) + lifetimeMs };
    });

/** Asked at each try, with `{entry, ride, history, now}`. */
export const isWorthSending = (kind, facts) => KINDS[kind].holds(facts);

/** The `{email, text}` addresses for a message, given the ride's customer. Either may be blank. */
export function addressesFor(kind, ride, person) {
  const passengerPhone = KINDS[kind].to === 'passenger' ? ride.passengerPhone : '';
  // Such a ride has a phone or an email only from its profile, which may be a namesake's.
  if (person.matchedOnlyBy === 'name') return { email: '', text: passengerPhone };
  const usualEmail = person.emailFromVisitor || person.matchedOnlyBy ? '' : person.email;
  return { email: ride.customerEmail || usualEmail, text: passengerPhone || ride.customerPhone };
}
