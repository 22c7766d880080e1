import { sumOf } from '../../rules/billing/money.js';
import { FORM_COLUMNS, POSITION_COLUMNS } from '../../rules/files/columns.js';
import { hasPosition } from '../../rules/places.js';
import { COST_KINDS } from '../../rules/ride/costs.js';
import { firstTimeOf } from '../../rules/ride/legs.js';
import { DRIVER_STEPS } from '../../rules/status.js';
import { waitMinOf } from '../../rules/wait.js';
import { everyRide } from '../reservations/everyRide.js';
import { listCars } from '../rows/cars.js';

const RECORD_COLUMNS = [...DRIVER_STEPS, 'stopTimes', 'waitMin', ...COST_KINDS];

const lines = (items, textOf) => items.map(textOf).join('\n').trimEnd();

const positionOf = (address) => (hasPosition(address) ? `(${address.lat} ${address.lng})` : '');

// A stop without one still takes a line, which can't be blank: a cell is trimmed when it is read.
const stopPositionsOf = (stops) =>
  stops.some(hasPosition) ? lines(stops, (stop) => positionOf(stop) || '()') : '';

/** The costs of each kind. Those in another currency are spelled out, never added in. */
export function costCells(costs, currency, { money }) {
  function cellOf(kind) {
    const own = costs.filter((cost) => cost.kind === kind);
    const currencies = [...new Set(own.map((cost) => cost.currency))];
    const totalIn = (code) => money(sumOf(own.filter((cost) => cost.currency === code)), code);
    if (String(currencies) === currency) return totalIn(currency);
    return lines(currencies, (code) => `${totalIn(code).figure} ${code}`);
  }
  return Object.fromEntries(COST_KINDS.map((kind) => [kind, cellOf(kind)]));
}

function rowOf(ride, { total = null, currency }, carNames, cells) {
  const { t, time, money } = cells;
  const [pickupDay, ...clock] = time(ride.pickupAt).split(' ');
  const row = {
    status: t(`ride.status.${ride.status}`),
    serviceType: t(`ride.service.${ride.serviceType}`),
    pickupDay,
    pickupClock: clock.join(' '),
    pickup: ride.pickup.text,
    stops: lines(ride.stops, ({ text }) => text.replace(/\s*\n\s*/g, ', ')),
    dropoff: ride.dropoff?.text,
    driverId: ride.driverName,
    carId: carNames.get(ride.carId),
    stopTimes: lines(ride.stopTimes, time),
    waitMin: waitMinOf(ride),
    price: total === null ? '' : money(total, currency),
    currency,
    pickupPosition: positionOf(ride.pickup),
    stopsPosition: stopPositionsOf(ride.stops),
    dropoffPosition: positionOf(ride.dropoff),
  };
  for (const step of DRIVER_STEPS) row[step] = time(firstTimeOf(ride, step));
  for (const name of ['number', ...FORM_COLUMNS]) if (!(name in row)) row[name] = ride[name];
  return Object.assign(row, costCells(ride.costs, currency, cells));
}

async function pricesOf(db, companyId, rides) {
  const rows = await db
    .selectFrom('prices')
    .select(['number', 'total', 'currency'])
    .where('companyId', '=', companyId)
    .where(
      'number',
      'in',
      rides.map(({ number }) => number),
    )
    .execute();
  return new Map(rows.map((row) => [row.number, row]));
}

async function* pagesOf({ db, caller, period, cells }) {
  const { id: companyId, currency } = caller.company;
  const carNames = new Map((await listCars(db, companyId)).map(({ id, name }) => [id, name]));
  for await (const rides of everyRide(db, caller, period)) {
    const prices = await pricesOf(db, companyId, rides);
    yield rides.map((ride) =>
      rowOf(ride, prices.get(ride.number) ?? { currency }, carNames, cells),
    );
  }
}

export const ridesTable = (request) => ({
  columns: [
    'number',
    'status',
    ...FORM_COLUMNS,
    'price',
    'currency',
    ...RECORD_COLUMNS,
    ...POSITION_COLUMNS,
  ],
  pages: pagesOf(request),
});
