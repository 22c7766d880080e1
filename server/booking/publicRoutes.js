import { randomUUID } from 'node:crypto';
import { PUBLIC } from '../../rules/access.js';
import { nameKey, quoteFor, vehicleOf } from '../../rules/billing/quote.js';
import { checkBooking, quoteInput } from '../../rules/input/booking.js';
import { newRideInput } from '../../rules/input/rideActions.js';
import { refuse, refuseField } from '../../rules/refusal.js';
import { findCompany } from '../rows/companies.js';
import { needs } from '../http/guard.js';
import { createRateLimit } from '../http/rateLimit.js';
import { accepted, parse, Refused } from '../http/refusals.js';
import { createRide } from '../reservations/forms.js';
import { storePrice } from '../rows/prices.js';
import { ratesOf } from '../rows/rates.js';
import { findRide } from '../rows/rides.js';

const VISITOR = { id: null, displayName: null };

async function bookOnline(transaction, id, form, price) {
  const result = await createRide(transaction, VISITOR, { id, bookedOnline: true }, form);
  if (!result.refusal && !result.repeated) storePrice(transaction.db, result.ride, price);
  return result;
}

export default async function bookingRoutes(app, { db, log, now }) {
  const calls = createRateLimit({ count: 3000, minutes: 1 });
  const bookingsByVisitor = createRateLimit({ count: 20, minutes: 60 });
  const bookingsByCompany = createRateLimit({ count: 500, minutes: 60 });

  /** A closed page and a company that doesn't exist get the same answer. */
  async function openRates({ params, ip }) {
    await calls.spend(ip);
    const rates = await ratesOf(db, params.companyId);
    return accepted(rates.bookingOpen ? rates : refuse('not_found', 'booking.closed'));
  }

  app.get('/book/:companyId', needs(PUBLIC), async (request) => {
    const { currency, minNoticeHours, vehicles, routes } = await openRates(request);
    const { company } = await findCompany(db, request.params.companyId);
    const { name, timezone, country, dispatchPhone } = company;
    return {
      company: { name, timezone, country, dispatchPhone },
      currency,
      minNoticeHours,
      vehicles,
      routes: [...new Map(routes.map(({ name }) => [nameKey(name), name])).values()],
    };
  });

  app.post('/book/:companyId/quote', needs(PUBLIC), async (request) => {
    const rates = await openRates(request);
    const { total } = quoteFor(rates, parse(quoteInput, request.body));
    return { total, currency: rates.currency };
  });

  app.post('/book/:companyId', needs(PUBLIC), async (request, reply) => {
    const { companyId } = request.params;
    const rates = await openRates(request);
    const id = parse(newRideInput, request.body).id ?? randomUUID();
    // Before the checks, which a request that got through a minute ago may no longer pass.
    const earlier = await findRide(db, companyId, id);
    if (earlier?.bookedOnline) return { number: earlier.number, repeated: true };
    if (earlier) throw new Refused(refuseField('id', 'input.idUsed'));

    const { quoted, ...form } = accepted(checkBooking(request.body, rates, now())).value;
    const price = { ...quoteFor(rates, form), currency: rates.currency };
    if (quoted !== undefined && quoted !== price.total) {
      throw new Refused(refuse('invalid', 'booking.priceChanged'));
    }
    await bookingsByVisitor.spend(`${companyId} ${request.ip}`);
    await bookingsByCompany.spend(companyId);

    const { vehicleType } = vehicleOf(rates, form) ?? form;
    const work = (transaction) => bookOnline(transaction, id, { ...form, vehicleType }, price);
    const { ride, repeated } = accepted(await log.write(companyId, work));
    return reply.code(repeated ? 200 : 201).send({ number: ride.number, repeated });
  });
}
