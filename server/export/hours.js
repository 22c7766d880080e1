import { COST_KINDS } from '../../rules/ride/costs.js';
import { workedTimesOf } from '../../rules/ride/legs.js';
import { everyRide } from '../reservations/everyRide.js';
import { costCells } from './rides.js';

const blankTotals = (driverName) => ({
  driverName,
  rides: 0,
  minutes: 0,
  untimed: 0,
  costs: new Map(),
});

/** A ride that the office completed has a driver, though they tapped nothing. */
function sharesOf(ride) {
  const worked = workedTimesOf(ride);
  const isUncounted = ride.status === 'completed' && ride.driverId && worked.length === 0;
  return isUncounted ? [{ ...ride, minutes: null }] : worked;
}

function addRide(byDriver, ride) {
  function totalsOf({ driverId, driverName }) {
    if (!byDriver.has(driverId)) byDriver.set(driverId, blankTotals(driverName));
    return byDriver.get(driverId);
  }

  const shares = sharesOf(ride);
  for (const totals of new Set(shares.map(totalsOf))) totals.rides += 1;
  for (const share of shares) {
    if (share.minutes === null) totalsOf(share).untimed += 1;
    else totalsOf(share).minutes += share.minutes;
  }
  for (const { kind, currency, amount, byMemberId } of ride.costs) {
    // What the office enters counts for the ride's driver.
    const { costs } = totalsOf(shares.find(({ driverId }) => driverId === byMemberId) ?? ride);
    const key = `${kind} ${currency}`;
    costs.set(key, { kind, currency, amount: amount + (costs.get(key)?.amount ?? 0) });
  }
}

async function* pagesOf({ db, caller, period, cells }) {
  const { currency } = caller.company;
  const byDriver = new Map();
  for await (const rides of everyRide(db, caller, period)) {
    for (const ride of rides) addRide(byDriver, ride);
  }
  yield Array.from(byDriver.values(), ({ driverName, minutes, costs, ...counts }) => ({
    ...counts,
    ...costCells([...costs.values()], currency, cells),
    driverId: driverName ?? cells.t('ride.unassigned'),
    hours: cells.decimal(minutes / 60, 2),
    currency,
  })).sort((a, b) => a.driverId.localeCompare(b.driverId));
}

/** A row for each driver, over the rides picked up in the period. */
export const hoursTable = (request) => ({
  columns: ['driverId', 'rides', 'hours', 'untimed', ...COST_KINDS, 'currency'],
  pages: pagesOf(request),
});
