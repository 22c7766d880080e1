// Which customer a saved ride belongs to. Runs inside `log.write`.
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { BLANK_CUSTOMER } from '../../rules/input/customer.js';
import * as field from '../../rules/input/fields.js';
import { fold } from '../../rules/text.js';
import { columnSlots, prepared } from '../db/prepared.js';
import {
  customerOfRide,
  customerWithPhone,
  findCustomer,
  insertCustomer,
  updateCustomer,
} from './customers.js';

const FIELDS = ['name', 'phone', 'email'];

const rideNumber = field.wholeNumber(1, 2 ** 31 - 1);

const contactOf = (ride) => ({
  name: ride.customerName,
  phone: ride.customerPhone,
  email: ride.customerEmail,
});

const storeFiling = prepared((db) =>
  db
    .insertInto('customerRides')
    .values(columnSlots('companyId', 'number', 'customerId', 'pickupAt'))
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'number']).doUpdateSet(columnSlots('customerId', 'pickupAt')),
    ),
);

async function hasOneRide({ db, company }, customer) {
  const rides = await db
    .selectFrom('customerRides')
    .select('number')
    .where('companyId', '=', company.id)
    .where('customerId', '=', customer.id)
    .limit(2)
    .execute();
  return rides.length === 1;
}

/** Copies from the ride each new detail that the profile lacks, or has as it was `mistyped`. */
function complete(transaction, customer, contact, mistyped = {}) {
  const changes = FIELDS.filter(
    (name) =>
      ![customer[name], mistyped[name]].includes(contact[name]) &&
      ['', mistyped[name]].includes(customer[name]),
  ).map((name) => [name, contact[name]]);
  if (changes.length === 0) return customer;
  return updateCustomer(transaction, { ...customer, ...Object.fromEntries(changes) });
}

/** The suggestion that was picked in the form, or the customer of the ride that it was copied from. */
function pickedCustomer({ db, company }, { customerId, copiedFrom }) {
  if (v.is(field.uuid, customerId)) return findCustomer(db, company.id, customerId);
  const { success, output: number } = v.safeParse(rideNumber, copiedFrom);
  return success ? customerOfRide(db, { companyId: company.id, number }) : undefined;
}

/** The phone number decides; failing that, the customer who was picked. */
async function namedCustomer({ db, company }, contact, picked) {
  const owner = await customerWithPhone(db, company, contact.phone);
  return owner ?? (picked && fold(picked.name) === fold(contact.name) ? picked : undefined);
}

async function customerFor(transaction, before, ride, picked) {
  const contact = contactOf(ride);
  const current = before && (await customerOfRide(transaction.db, before));
  const isKept = (name) => current && contactOf(before)[name] === contact[name];
  if (!picked && FIELDS.every(isKept)) return current;

  const named = await namedCustomer(transaction, contact, picked);
  const isCorrection = (isKept('name') || isKept('phone')) && (!named || named.id === current.id);
  if (isCorrection && (await hasOneRide(transaction, current))) {
    return complete(transaction, current, contact, contactOf(before));
  }

  const known = named ?? (isKept('name') && current);
  // Anyone can type anyone's number into the booking page, so the office's word outranks a visitor's.
  const emailFromVisitor = ride.bookedOnline;
  if (!known) {
    return insertCustomer(transaction, {
      ...BLANK_CUSTOMER,
      ...contact,
      emailFromVisitor,
      id: randomUUID(),
    });
  }
  if (ride.bookedOnline) return known;
  if (known.emailFromVisitor && contact.email) {
    return updateCustomer(transaction, { ...known, email: contact.email, emailFromVisitor });
  }
  return complete(transaction, known, contact);
}

/** Finds or creates the customer of a ride saved from `input`. `before` is null for a new ride. */
export async function fileUnderCustomer(transaction, before, ride, input) {
  const { companyId, number, pickupAt } = ride;
  const picked = await pickedCustomer(transaction, input);
  const { id: customerId } = await customerFor(transaction, before, ride, picked);
  await storeFiling(transaction.db, { companyId, number, customerId, pickupAt });
}
