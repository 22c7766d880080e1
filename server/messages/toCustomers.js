import { messageText } from '../../locales/messageText.js';
import { addressesFor, isWorthSending, messagesFor } from '../../rules/messages.js';
import { CUSTOMER } from '../../rules/ride/fields.js';
import { rideFor } from '../../rules/ride/readers.js';
import { customerOfRide } from '../customers/customers.js';
import { isOptedOut } from '../customers/optOuts.js';
import { entriesOfRide } from '../log/entries.js';
import { findRide } from '../rows/rides.js';

/** The customers' side of one carrier's channel. */
export const createCustomerMessages = ({ db, now }, channel) => ({
  rideIdsOf: ({ entry }) => [entry.reservationId],

  itemsFor: (entry, ride, kinds) =>
    messagesFor(entry, ride, kinds).map(({ kind, ...times }) => ({
      data: { kind, entry },
      ...times,
    })),

  async addressOf({ kind, entry }, company) {
    const ride = await findRide(db, company.id, entry.reservationId);
    const customer = await customerOfRide(db, ride);
    const to = customer && !customer.optedOut && addressesFor(kind, ride, customer)[channel];
    const address = channel === 'email' ? { email: to } : { phone: to };
    return to && !(await isOptedOut(db, company, address)) && to;
  },

  async write({ kind, entry }, company, t, formats) {
    const ride = await findRide(db, company.id, entry.reservationId);
    const history = await entriesOfRide(db, ride);
    if (!isWorthSending(kind, { entry, ride, history, now: now() })) return null;
    return messageText(kind, { entry, ride: rideFor(CUSTOMER, ride), company }, t, formats);
  },
});
