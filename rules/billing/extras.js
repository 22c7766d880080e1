// What a ride's record adds to its price. An extra's `amount` is null where the rates don't give one.
import { hourlyTimeOf } from '../hourly.js';
import { waitMinOf } from '../wait.js';
import { billedMinutesOf, priceOfMinutes, vehicleOf } from './quote.js';

function waitingOf(ride, { waitingRate, freeWaitMin }) {
  const minutes = (waitMinOf(ride) ?? 0) - freeWaitMin;
  if (!waitingRate || minutes <= 0) return [];
  return [{ kind: 'waiting', minutes, amount: priceOfMinutes(waitingRate, minutes) }];
}

function hoursOverOf(ride, rates) {
  const time = ride.status === 'completed' && hourlyTimeOf(ride);
  if (!time) return [];
  const vehicle = vehicleOf(rates, ride) ?? { hourly: null, minHours: 0 };
  const minutes = time.usedMin - billedMinutesOf(vehicle, ride);
  if (minutes <= 0) return [];
  return [{ kind: 'hoursOver', minutes, amount: priceOfMinutes(vehicle.hourly, minutes) }];
}

const costsOf = ({ costs }, rates) =>
  costs.map(({ kind, note, amount, currency }) => ({
    kind,
    note,
    amount: currency === rates.currency ? amount : null,
  }));

/** An hourly hire's wait is part of its hours, so it is not charged a second time. */
export const extrasOf = (ride, rates) => [
  ...(ride.serviceType === 'hourly' ? hoursOverOf : waitingOf)(ride, rates),
  ...costsOf(ride, rates),
];
