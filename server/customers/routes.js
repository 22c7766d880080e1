import { randomUUID } from 'node:crypto';
import { BLANK_CUSTOMER, newCustomerInput } from '../../rules/input/customer.js';
import { pageInput, searchPageInput } from '../../rules/input/page.js';
import { refuse } from '../../rules/refusal.js';
import { pageOf } from '../db/pageOf.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { rideFrom } from '../rows/rides.js';
import { customerFrom, findCustomer, insertCustomer, selectCustomers } from './customers.js';
import { matching, selectRidesOf } from './lists.js';

export const requestedCustomer = async (db, { caller, params }) =>
  accepted((await findCustomer(db, caller.company.id, params.id)) ?? refuse('not_found'));

export default async function customerRoutes(app, { db, log }) {
  const forOffice = needs('manageCustomers');

  app.get('/customers', forOffice, async ({ caller: { company }, query }) => {
    const { q, ...page } = parse(searchPageInput, query);
    const found = selectCustomers(db, company.id).where(matching(q, company.country));
    const { rows, next } = await pageOf(found.orderBy('sortName').orderBy('id'), page);
    return { customers: rows.map(customerFrom), next };
  });

  app.post('/customers', forOffice, async ({ caller: { company }, body }, reply) => {
    const details = parse(newCustomerInput, body);
    const id = details.id ?? randomUUID();
    const result = await log.write(company.id, async (transaction) => {
      const existing = await findCustomer(transaction.db, company.id, id);
      if (existing) return { ...existing, repeated: true };
      return insertCustomer(transaction, { ...BLANK_CUSTOMER, ...details, id });
    });
    const { repeated, ...customer } = accepted(result);
    return reply.code(repeated ? 200 : 201).send(customer);
  });

  app.get('/customers/:id', forOffice, (request) => requestedCustomer(db, request));

  app.get('/customers/:id/rides', forOffice, async (request) => {
    const { id } = await requestedCustomer(db, request);
    const rides = selectRidesOf(db, request.caller.company.id, id);
    const { rows, next } = await pageOf(rides, parse(pageInput, request.query));
    return { reservations: rows.map(rideFrom), next };
  });
}
