import { sql } from 'kysely';
import { canDrive, isOffice } from '../../rules/access.js';
import { LIMITS } from '../../rules/limits.js';
import { OFFICE } from '../../rules/ride/fields.js';
import { lostTripsOf } from '../../rules/ride/formerDrivers.js';
import { copiesFor } from '../../rules/ride/readers.js';
import { DAY, toInstant } from '../../rules/time.js';
import { byPickup } from '../../rules/trips.js';
import { prepared } from '../db/prepared.js';
import { needs } from '../http/guard.js';
import { rideFrom, selectRides } from '../rows/rides.js';

const selectPending = prepared((db, $) =>
  selectRides(db)
    .where('reservations.companyId', '=', $.companyId)
    .where(
      'reservations.id',
      'in',
      db
        .selectFrom('pendingRides')
        .select('reservationId')
        .where('companyId', '=', $.companyId)
        .where('audience', '=', $.audience)
        .where('endsAt', '>', $.endsAfter)
        .orderBy('endsAt')
        .limit(LIMITS.pageSize),
    ),
);

const selectWithoutDriver = prepared((db, $) =>
  selectRides(db)
    .where('reservations.companyId', '=', $.companyId)
    .where('open', '=', sql.lit(1))
    .where(
      'driverId',
      'in',
      db
        .selectFrom('members')
        .select('id')
        .where('companyId', '=', $.companyId)
        .where((eb) => eb('active', '=', 0).or(eb('role', '!=', 'driver').and('drives', '=', 0))),
    )
    .limit(LIMITS.pageSize),
);

export default async function pendingRideRoutes(app, { db, now }) {
  const pendingOf = async (companyId, audience, endsAfter = '') =>
    (await selectPending(db, { companyId, audience, endsAfter })).map(rideFrom);

  const forOffice = async (companyId) => [
    ...(await pendingOf(companyId, OFFICE, toInstant(now() - DAY))),
    ...(await selectWithoutDriver(db, { companyId })).map(rideFrom),
  ];

  app.get('/lost-trips', needs('drive'), async ({ caller: { member, company } }) => ({
    lostTrips: lostTripsOf(await pendingOf(company.id, member.id), member.id).sort(byPickup),
  }));

  app.get('/pending-rides', needs('readRides'), async ({ caller: { member, company } }) => {
    const listed = [
      ...(canDrive(member) ? await pendingOf(company.id, member.id) : []),
      ...(isOffice(member) ? await forOffice(company.id) : []),
    ];
    const rides = [...new Map(listed.map((ride) => [ride.id, ride])).values()];
    return { ...copiesFor(member, rides), lostTrips: lostTripsOf(rides, member.id) };
  });
}
