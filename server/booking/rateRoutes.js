import { priceInput, ratesInput } from '../../rules/input/billing.js';
import { check } from '../../rules/input/check.js';
import { refuse } from '../../rules/refusal.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { findRide } from '../reservations/rides.js';
import { findPriceRow, priceFrom, storePrice } from './prices.js';
import { ratesOf, storeRates } from './rates.js';

async function changeRates({ db, company }, changes) {
  // What was left out stays as it is, and has to fit what was sent.
  const result = check(ratesInput, { ...(await ratesOf(db, company.id)), ...changes });
  if (result.value) await storeRates(db, company.id, result.value);
  return result;
}

export default async function rateRoutes(app, { db, log }) {
  const requestedRide = async ({ caller, params }) =>
    accepted((await findRide(db, caller.company.id, params.id)) ?? refuse('not_found'));

  app.get('/rates', needs('manageBilling'), ({ caller }) => ratesOf(db, caller.company.id));

  app.put('/rates', needs('manageCompany'), async ({ caller, body }) => {
    const changes = parse(ratesInput, body);
    const work = (transaction) => changeRates(transaction, changes);
    return accepted(await log.write(caller.company.id, work)).value;
  });

  app.get('/reservations/:id/price', needs('manageBilling'), async (request) => {
    const ride = await requestedRide(request);
    return priceFrom(await findPriceRow(db, ride), ride, await ratesOf(db, ride.companyId));
  });

  app.put('/reservations/:id/price', needs('manageBilling'), async (request) => {
    const ride = await requestedRide(request);
    const { total } = parse(priceInput, request.body);
    return log.write(ride.companyId, async (transaction) => {
      const rates = await ratesOf(transaction.db, ride.companyId);
      const row = { total, currency: rates.currency, route: null };
      await storePrice(transaction.db, ride, row);
      return priceFrom(row, ride, rates);
    });
  });
}
