import { randomUUID } from 'node:crypto';
import { timeOffInput, timeOffListInput } from '../../rules/input/planning.js';
import { refuse, refuseField } from '../../rules/refusal.js';
import { endOfDay, startOfDay } from '../../rules/time.js';
import { refuseUnknownCar } from '../cars/rideCars.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { madeBy } from '../log/entries.js';
import { findMember } from '../rows/members.js';

/** The time off that touches these days, in order. */
export const listTimeOff = (db, { id, timezone }, { from, to }) =>
  db
    .selectFrom('timeOff')
    .select(['id', 'memberId', 'carId', 'startsAt as from', 'endsAt as to', 'note'])
    .where('companyId', '=', id)
    .$if(from, (query) => query.where('endsAt', '>', startOfDay(from, timezone)))
    .$if(to, (query) => query.where('startsAt', '<', endOfDay(to, timezone)))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();

const deleteTimeOff = ({ db, company }, id) =>
  db
    .deleteFrom('timeOff')
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .executeTakeFirst();

/** A repeat of an `id` replaces it. */
async function saveTimeOff(transaction, by, timeOff) {
  const { db, company, append } = transaction;
  const { from, to, ...rest } = timeOff;
  if (rest.memberId && !(await findMember(db, company.id, rest.memberId)))
    return refuseField('memberId', 'input.driver');
  const unknownCar = await refuseUnknownCar(transaction, rest.carId);
  if (unknownCar) return unknownCar;

  await deleteTimeOff(transaction, rest.id);
  await db
    .insertInto('timeOff')
    .values({ ...rest, companyId: company.id, startsAt: from, endsAt: to })
    .execute();
  await append({ kind: 'team', ...madeBy(by) });
  return timeOff;
}

async function removeTimeOff(transaction, by, id) {
  const { numDeletedRows } = await deleteTimeOff(transaction, id);
  if (!numDeletedRows) return refuse('not_found');
  await transaction.append({ kind: 'team', ...madeBy(by) });
  return {};
}

export default async function timeOffRoutes(app, { db, log }) {
  const write = async ({ member, company }, action, input) =>
    accepted(await log.write(company.id, (transaction) => action(transaction, member, input)));

  app.get('/time-off', needs('manageRides'), async ({ caller, query }) => ({
    timeOff: await listTimeOff(db, caller.company, parse(timeOffListInput, query)),
  }));

  app.post('/time-off', needs('manageRides'), async ({ caller, body }, reply) => {
    const { id, ...details } = parse(timeOffInput, body);
    return reply
      .code(201)
      .send(await write(caller, saveTimeOff, { id: id ?? randomUUID(), ...details }));
  });

  app.delete('/time-off/:id', needs('manageRides'), ({ caller, params }) =>
    write(caller, removeTimeOff, params.id),
  );
}
