import { fold } from '../text.js';
import { decimalsOf, shareOf } from './money.js';

/** The same for every spelling of a vehicle type or a route's name. */
export const nameKey = (name) => fold(name).replace(/\s+/g, ' ');

/** No two vehicle rates, and no two flat prices, have the same. */
export const rateKey = ({ name = '', vehicleType }) => `${nameKey(name)}\n${nameKey(vehicleType)}`;

const isSame = (a, b) => nameKey(a) === nameKey(b);

/** A finished ride keeps the name that its vehicle type had then. */
export function vehicleOf({ vehicles, renamedTypes = [] }, trip) {
  const name =
    renamedTypes.find(({ from }) => isSame(from, trip.vehicleType))?.to ?? trip.vehicleType;
  return vehicles.find(({ vehicleType }) => isSame(vehicleType, name));
}

export const priceOfMinutes = (hourly, minutes) =>
  hourly === null ? null : shareOf(hourly, minutes, 60);

export const billedMinutesOf = ({ minHours }, { durationMin }) =>
  Math.max(durationMin, Math.round(minHours * 60));

/** What a ride's price rests on: the vehicle, and an hourly hire's hours or any other's places. */
export const priceBasisOf = ({ serviceType, vehicleType, durationMin, pickup, stops, dropoff }) =>
  serviceType === 'hourly'
    ? { vehicleType, durationMin }
    : { vehicleType, places: [pickup, ...stops, dropoff].map((place) => place?.text ?? '') };

/** `{total, route}`: what the rates ask for a trip, or null, and the named route that says so. */
export function quoteFor(rates, trip) {
  const onRequest = { total: null, route: null };
  const vehicle = vehicleOf(rates, trip);
  if (!vehicle || trip.passengerCount > vehicle.seats) return onRequest;
  if (trip.serviceType === 'hourly')
    return { total: priceOfMinutes(vehicle.hourly, billedMinutesOf(vehicle, trip)), route: null };
  if (!trip.route || trip.stops.length > 0) return onRequest;

  const flat = rates.routes.find(
    ({ name, vehicleType }) => isSame(name, trip.route) && isSame(vehicleType, trip.vehicleType),
  );
  return flat ? { total: flat.price, route: flat.name } : onRequest;
}

/** The rates in another currency. Each price keeps its figure: 90 dollars become 90 yen. */
export function withCurrency(rates, currency) {
  const kept = (amount) =>
    amount && shareOf(amount, 10 ** decimalsOf(currency), 10 ** decimalsOf(rates.currency));
  return {
    ...rates,
    currency,
    waitingRate: kept(rates.waitingRate),
    vehicles: rates.vehicles.map((vehicle) => ({ ...vehicle, hourly: kept(vehicle.hourly) })),
    routes: rates.routes.map((route) => ({ ...route, price: kept(route.price) })),
  };
}
