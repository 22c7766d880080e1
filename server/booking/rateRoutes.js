import { priceInput, ratesChangeInput } from '../../rules/input/billing.js';
import { refuse } from '../../rules/refusal.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { storePrice } from '../rows/prices.js';
import { ratesOf } from '../rows/rates.js';
import { findRide } from '../rows/rides.js';
import { findPriceRow, priceFrom } from './prices.js';
import { changeRates } from './rates.js';

export default async function rateRoutes(app, { db, log }) {
  const requestedRide = async ({ caller, params }) =>
    accepted((await findRide(db, caller.company.id, params.id)) ?? refuse('not_found'));

  app.get('/rates', needs('manageBilling'), ({ caller }) => ratesOf(db, caller.company.id));

  app.put('/rates', needs('manageCompany'), async ({ caller, body }) => {
    const changes = parse(ratesChangeInput, body);
    const change = (transaction) => changeRates(transaction, changes);
    return accepted(await log.write(caller.company.id, change));
  });

  app.get('/reservations/:id/price', needs('manageBilling'), async (request) => {
    const ride = await requestedRide(request);
    return priceFrom(await findPriceRow(db, ride), ride, await ratesOf(db, ride.companyId));
  });

  app.put('/reservations/:id/price', needs('manageBilling'), async (request) => {
    const ride = await requestedRide(request);
    const { total, currency } = parse(priceInput, request.body);
    return log.write(ride.companyId, async (transaction) => {
      const rates = await ratesOf(transaction.db, ride.companyId);
      const row = { total, currency: currency ?? rates.currency, route: null };
      storePrice(transaction.db, ride, row);
      return priceFrom(row, ride, rates);
    });
  });
}
