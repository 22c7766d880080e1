// The calls about a customer that reach into their rides and invoices.
import { nearMatches } from '../../rules/customer/whoseRide.js';
import { customerChangeInput, matchInput, mergeInput } from '../../rules/input/customer.js';
import { refuse } from '../../rules/refusal.js';
import { customerOfRide } from '../customers/customers.js';
import { matchCustomer } from '../customers/filing.js';
import { namesakesOf, profilesLike } from '../customers/lookup.js';
import { requestedCustomer } from '../customers/routes.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { findBilling } from '../invoices/billedRides.js';
import { findRide } from '../rows/rides.js';
import { editProfile, mergeProfiles } from './editing.js';
import { eraseCustomer, previewErasure } from './erasing.js';

const MOST_NEAR_MATCHES = 3;

/** Under whom a ride would be filed, who else could be meant, and the invoice that it would leave. */
async function previewFiling(db, company, { name, phone, email, reservationId, ...input }) {
  const contact = { name, phone, email };
  const before = reservationId && (await findRide(db, company.id, reservationId));
  const current = before && (await customerOfRide(db, before));
  const customer = await matchCustomer({ db, company }, contact, { before, input });
  const others = [
    current ?? [],
    await namesakesOf({ db, company }, contact),
    await profilesLike({ db, company }, contact),
  ]
    .flat()
    .filter(({ id }) => id !== customer?.id);
  const billing = current && current.id !== customer?.id && (await findBilling(db, before));
  return {
    customer: customer ?? null,
    near: nearMatches(contact, others, company.country).slice(0, MOST_NEAR_MATCHES),
    billed: billing ? { ...billing, customerName: current.name } : null,
  };
}

export default async function profileRoutes(app, { db, log }) {
  const forOffice = needs('manageCustomers');

  app.get('/customers/match', forOffice, ({ caller, query }) =>
    previewFiling(db, caller.company, parse(matchInput, query)),
  );

  app.get('/reservations/:id/customer', forOffice, async ({ caller, params }) => {
    const ride = accepted(
      (await findRide(db, caller.company.id, params.id)) ?? refuse('not_found'),
    );
    return { customer: (await customerOfRide(db, ride)) ?? null };
  });

  app.patch('/customers/:id', forOffice, async (request) => {
    const changes = parse(customerChangeInput, request.body);
    const customer = await requestedCustomer(db, request);
    return accepted(await editProfile({ db, log }, request.caller.member, customer, changes));
  });

  app.post('/customers/:id/merge', forOffice, async ({ caller, params, body }) => {
    const { duplicateId } = parse(mergeInput, body);
    const merge = (transaction) => mergeProfiles(transaction, params.id, duplicateId);
    return accepted(await log.write(caller.company.id, merge));
  });

  app.get('/customers/:id/erasure', needs('eraseCustomers'), async (request) =>
    previewErasure(db, request.caller.company.id, await requestedCustomer(db, request)),
  );

  app.delete('/customers/:id', needs('eraseCustomers'), async (request) => {
    const customer = await requestedCustomer(db, request);
    return accepted(await eraseCustomer({ db, log }, request.caller.member, customer));
  });
}
