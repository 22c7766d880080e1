// Booking, editing and cancelling a ride together with the rest of its series, in short commits.
import { randomUUID } from 'node:crypto';
import { may } from '../../rules/access.js';
import { checkReservation } from '../../rules/input/reservation.js';
import { refuse, refuseField } from '../../rules/refusal.js';
import {
  fieldsThatFollow,
  formAt,
  formFollowing,
  hasBegun,
  planSeries,
  ridesAfter,
} from '../../rules/ride/series.js';
import { dayOf } from '../../rules/time.js';
import { columnSlots, prepared } from '../db/prepared.js';
import { writeLot } from '../log/lots.js';
import { findRide, rideFrom, selectRides } from '../rows/rides.js';
import { statusAction } from './actions.js';
import { createRide, priceRide, updateRide } from './forms.js';

const insertPlace = prepared((db) =>
  db.insertInto('seriesRides').values(columnSlots('companyId', 'seriesId', 'day', 'car', 'rideId')),
);

const inSeries = (query, companyId, seriesId) =>
  query.where('seriesRides.companyId', '=', companyId).where('seriesId', '=', seriesId);

const placesIn = (db, ...series) => inSeries(db.selectFrom('seriesRides'), ...series).select('day');

const outcomeOf = (results) => results.find(({ refusal }) => refusal) ?? results[0];

/** A series has the `id` of its first ride. A repeat of that makes any rides that are missing. */
export async function bookSeries({ db, log, now }, { member, company }, id, plan, input) {
  const { timezone } = company;
  const earlier = await findRide(db, company.id, id);
  if (earlier && earlier.seriesId !== id) return { ride: earlier, repeated: true };
  const { value: form, refusal } = checkReservation(input, { now: now(), saved: earlier });
  if (refusal) return { refusal };

  const start = await placesIn(db, company.id, id).orderBy('day').limit(1).executeTakeFirst();
  const planned = planSeries(start?.day ?? dayOf(form.pickupAt, timezone), plan);
  if (planned.refusal) return planned;

  let first;
  async function book(transaction, place, rideId, more) {
    const carInGroup = plan.cars > 1 ? { number: place.car, count: plan.cars } : null;
    const identity = { id: rideId, seriesId: id, carInGroup };
    const own = { ...input, ...formAt(place, form, timezone), ...more };
    const result = await createRide(transaction, member, identity, own);
    if (!result.refusal && !result.repeated)
      await insertPlace(transaction.db, { companyId: company.id, seriesId: id, ...place, rideId });
    return result;
  }
  async function bookIfMissing(transaction, place, index) {
    if (index === 0) return (first = await book(transaction, place, id));
    const taken = placesIn(transaction.db, company.id, id).where((eb) => eb.and(place));
    if (first.ride?.seriesId !== id || (await taken.executeTakeFirst())) return {};
    return book(transaction, place, randomUUID(), {
      customerId: null,
      copiedFrom: first.ride.number,
    });
  }

  const series = { lastPickupAt: formAt(planned.places.at(-1), form, timezone).pickupAt };
  return outcomeOf(await writeLot(log, company.id, planned.places, bookIfMissing, { series }));
}

async function ridesFollowing(db, ride) {
  if (!ride?.seriesId) return [];
  const ids = inSeries(db.selectFrom('seriesRides'), ride.companyId, ride.seriesId).select(
    'rideId',
  );
  const rows = await selectRides(db)
    .where('reservations.companyId', '=', ride.companyId)
    .where('reservations.id', 'in', ids)
    .execute();
  return ridesAfter(ride, rows.map(rideFrom));
}

/** Runs `change(transaction)` on a ride and, unless that is refused, `follow` on each later one. */
async function withFollowing({ db, log }, company, id, change, follow) {
  const later = await ridesFollowing(db, await findRide(db, company.id, id));
  let first;
  async function work(transaction, rideId, index) {
    const ride = await findRide(transaction.db, company.id, rideId);
    if (index === 0) return (first = { before: ride, ...(await change(transaction)) });
    if (first.refusal || hasBegun(ride)) return {};
    return follow(transaction, ride, { before: first.before, after: first.ride });
  }
  const ids = [id, ...later.map((ride) => ride.id)];
  const series = { lastPickupAt: later.at(-1)?.pickupAt };
  const [outcome, ...others] = await writeLot(log, company.id, ids, work, { series });
  const left = later.filter((_, index) => others[index].refusal);
  if (left.length === 0) return outcome;
  const numbers = left.map(({ number }) => `#${number}`).join(', ');
  return refuse('invalid', 'series.faults.someLeft', { numbers });
}

/** `changedEarlier` names the fields of a try that was cut off, which this ride may already have. */
export function editFollowing(services, { member, company }, id, input, changedEarlier) {
  const { timezone } = company;
  const edit = (transaction) => updateRide(transaction, member, id, input);
  async function follow(transaction, ride, { before, after }) {
    const fields = [...changedEarlier, ...fieldsThatFollow(before, after, timezone)];
    const form = formFollowing(after, fields, ride, timezone);
    if (!form) {
      priceRide(transaction, ride, input);
      return { ride };
    }
    const { customerId, price } = input;
    return updateRide(transaction, member, ride.id, { ...form, customerId, price, keepSign: true });
  }
  return withFollowing(services, company, id, edit, follow);
}

export function cancelFollowing(services, { member, company }, id, input) {
  if (input.status !== 'cancelled' || input.asDriver || !may(member, 'manageRides'))
    return refuseField('following', 'series.faults.onlyCancelling');
  const cancel = (transaction) => statusAction(transaction, member, id, input);
  const follow = (transaction, ride) =>
    statusAction(transaction, member, ride.id, { status: 'cancelled' });
  return withFollowing(services, company, id, cancel, follow);
}
