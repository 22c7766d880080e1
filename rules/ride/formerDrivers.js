// A driver who loses a ride stays in its `formerDrivers` until they say "Got it", and in its `untold`
// until then or until the office has told them by phone.
import { refuse } from '../refusal.js';
import { isFinished, isUnderWay } from '../status.js';

const withoutId = (ids, memberId) => ids.filter((id) => id !== memberId);

const without = (ride, memberId) => ({
  ...ride,
  formerDrivers: ride.formerDrivers.filter(({ id }) => id !== memberId),
  untold: withoutId(ride.untold, memberId),
});

const formerDriverOf = ({ formerDrivers }, memberId) =>
  formerDrivers?.find(({ id }) => id === memberId);

/** The ride after a change of driver. */
export function withFormerDriver(before, after, { by, now }) {
  const { driverId: id, driverName: name, version, pickupAt, passengerName } = before;
  const ride = without(after, after.driverId);
  const expectsToDrive = !isFinished(before) || (before.status === 'cancelled' && !before.seenAt);
  if (!id || id === by.id || !expectsToDrive) return ride;
  const former = {
    id,
    name,
    lostAt: now,
    hadSetOff: isUnderWay(before),
    version,
    pickupAt,
    passengerName,
  };
  return { ...ride, formerDrivers: [...ride.formerDrivers, former], untold: [...ride.untold, id] };
}

/** The former drivers who don't know yet. */
export const untoldOf = ({ formerDrivers, untold }) =>
  untold?.length > 0 ? formerDrivers.filter(({ id }) => untold.includes(id)) : [];

export const asLostTrip = ({ id, version, number, pickupAt, passengerName }) => ({
  id,
  version,
  number,
  pickupAt,
  passengerName,
});

/** The trip as this member last had it, if they have lost it and not yet said "Got it". */
export function lostTripOf(ride, memberId) {
  const former = formerDriverOf(ride, memberId);
  return former && asLostTrip({ ...former, id: ride.id, number: ride.number });
}

export const lostTripsOf = (rides, memberId) =>
  rides.flatMap((ride) => lostTripOf(ride, memberId) ?? []);

/**
 * A "seen" from a phone that still showed the trip as theirs says nothing of the loss. `lost` tells
 * the two apart, and without it the time does.
 */
export function markLossSeen(ride, { at, lost }, { by }) {
  const former = formerDriverOf(ride, by.id);
  if (!former) return { ...refuse('forbidden'), ride };
  if (!(lost ?? at >= former.lostAt)) return { ride };
  return { ride: without(ride, by.id), entry: { kind: 'loss_seen', at, driverBefore: by.id } };
}

export function markLossTold(ride, memberId) {
  const former = untoldOf(ride).find(({ id }) => id === memberId);
  if (!former) return { ride };
  return {
    ride: { ...ride, untold: withoutId(ride.untold, memberId) },
    entry: { kind: 'told', told: { memberId, name: former.name } },
  };
}
