// Fetches what `whoseRide` needs to know, and stores what it decides.
import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { CONTACT_PARTS, contactOf } from '../../rules/customer/contact.js';
import { filledIn, newProfile, whoseRide } from '../../rules/customer/whoseRide.js';
import { pickInput } from '../../rules/input/customer.js';
import { rowsByRide } from '../rows/byRide.js';
import { customerOfRide, findCustomer, insertCustomer, updateCustomer } from './customers.js';
import { namesakesOf } from './lookup.js';

const filings = rowsByRide('customerRides', ['customerId', 'pickupAt', 'matchedOnlyBy']);

function pickedCustomer({ db, company }, input) {
  const { customerId, copiedFrom } = v.parse(pickInput, input);
  if (customerId) return findCustomer(db, company.id, customerId);
  return copiedFrom && customerOfRide(db, { companyId: company.id, number: copiedFrom });
}

/**
 * The profile that a `{name, phone, email}` means, if there is one. `before` is the ride being edited,
 * and `input` the request, which may pick a customer. Saves nothing.
 */
export async function matchCustomer(transaction, contact, { before, input = {}, isVisitor } = {}) {
  return whoseRide({
    contact,
    earlier: before && contactOf(before),
    current: before && (await customerOfRide(transaction.db, before)),
    picked: await pickedCustomer(transaction, input),
    profiles: await namesakesOf(transaction, contact),
    isVisitor,
    country: transaction.company.country,
  });
}

/** On an online booking, whatever the office didn't just type is the visitor's word. */
const partsFromVisitor = (before, ride) =>
  CONTACT_PARTS.filter(
    (part) => ride.bookedOnline && contactOf(before ?? ride)[part] === contactOf(ride)[part],
  );

function storeProfile(transaction, known, contact, fromVisitor) {
  if (!known) {
    return insertCustomer(transaction, { ...newProfile(contact, fromVisitor), id: randomUUID() });
  }
  const filled = filledIn(known, contact, fromVisitor);
  return dequal(filled, known) ? known : updateCustomer(transaction, known, filled);
}

/** Finds or creates the customer of a ride saved from `input`. `before` is null for a new ride. */
export async function fileUnderCustomer(transaction, before, ride, input) {
  const { companyId, number, pickupAt } = ride;
  const contact = contactOf(ride);
  const isVisitor = ride.bookedOnline && !before;
  const known = await matchCustomer(transaction, contact, { before, input, isVisitor });
  const { id: customerId, matchedOnlyBy = null } = known?.isAsBefore
    ? known
    : await storeProfile(transaction, known, contact, partsFromVisitor(before, ride));
  filings.put(transaction.db, { companyId, number, pickupAt, customerId, matchedOnlyBy });
}
