import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { may } from '../../rules/access.js';
import { reachOfShifts } from '../../rules/availability.js';
import { fleetOf } from '../../rules/fleet.js';
import { suggestionsInput } from '../../rules/input/planning.js';
import { LIMITS } from '../../rules/limits.js';
import { endOfDay, MINUTE, SECOND, startOfDay, toInstant } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { parse } from '../http/refusals.js';
import { listCars } from '../rows/cars.js';
import { listMembers } from '../rows/members.js';
import { within } from '../timeLimit.js';
import { listTimeOff } from './timeOffRoutes.js';

const WORKER = new URL('./suggestionWorker.js', import.meta.url);
const RIDES_AT_ONCE = 500;
// Every company's questions take turns on the one thread, so none may keep it.
const LONGEST_TURN_MS = 25 * SECOND;

const ridesOf = (db, company) => db.selectFrom('reservations').where('companyId', '=', company.id);

/** The numbers of a day's rides, and of all that could share a shift with one of them. */
async function numbersAround(db, company, day, reach) {
  const { lastEnd } = await ridesOf(db, company)
    .select((eb) => eb.fn.max('endsAt').as('lastEnd'))
    .where('pickupAt', '<', toInstant(day.end))
    .where('pickupAt', '>=', toInstant(day.start))
    .executeTakeFirst();
  if (!lastEnd) return [];
  const until = Date.parse(lastEnd) + reach;
  const rows = await ridesOf(db, company)
    .select('number')
    .where('endsAt', '>', toInstant(day.start - reach))
    .where('endsAt', '<', toInstant(until + LIMITS.durationMin * MINUTE))
    .where('pickupAt', '<', toInstant(until))
    .execute();
  return rows.map(({ number }) => number);
}

/** Reads a little at a time and leaves the thinking to the worker, so that taps never wait. */
async function sendQuestion(worker, { db, now }, company, date) {
  const members = await listMembers(db, company.id);
  const cars = await listCars(db, company.id);
  const timeOff = await listTimeOff(db, company, { from: date });
  const fleet = fleetOf({ company, members, cars, timeOff });
  const [start, end] = [startOfDay, endOfDay].map((edge) =>
    Date.parse(edge(date, company.timezone)),
  );

  await setImmediate();
  const numbers = await numbersAround(db, company, { start, end }, reachOfShifts(fleet));
  while (numbers.length > 0) {
    await setImmediate();
    const rows = await ridesOf(db, company)
      .select('data')
      .where('number', 'in', numbers.splice(0, RIDES_AT_ONCE))
      .execute();
    worker.postMessage({ page: rows.map(({ data }) => data) });
  }
  const driverIds = members.filter((member) => may(member, 'drive')).map(({ id }) => id);
  worker.postMessage({ question: { fleet, driverIds, day: { start, end }, now: now() } });
}

export default async function suggestionRoutes(app, services) {
  const inTurn = pLimit(1);
  // Started at the first question and then kept, since a fresh thread is much slower.
  let worker = null;
  app.addHook('onClose', async () => worker?.terminate());

  async function suggestionsAsJson(company, date) {
    worker ??= new Worker(WORKER);
    try {
      const exchange = [once(worker, 'message'), sendQuestion(worker, services, company, date)];
      const [[json]] = await within(LONGEST_TURN_MS, Promise.all(exchange));
      return json;
    } catch (error) {
      // It may hold half of this company's question.
      worker.terminate();
      worker = null;
      throw error;
    }
  }

  app.get('/suggestions', needs('manageRides'), async ({ caller, query }, reply) => {
    const { date } = parse(suggestionsInput, query);
    const json = await inTurn(() => suggestionsAsJson(caller.company, date));
    return reply.type('application/json').send(json);
  });
}
