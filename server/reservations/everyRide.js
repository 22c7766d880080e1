import { rideFrom } from '../rows/rides.js';
import { listRides } from './list.js';
import { letOthersIn } from '../timeLimit.js';

const RIDES_PER_PAGE = 250;

/** Yields the rides from one day to another, in pickup order, a page at a time. */
export async function* everyRide(db, caller, { from, to }) {
  let after;
  do {
    const page = await listRides(db, caller, {
      from,
      to,
      after,
      q: '',
      order: 'asc',
      limit: RIDES_PER_PAGE,
    });
    if (page.rows.length > 0) yield page.rows.map(rideFrom);
    after = page.next;
    await letOthersIn();
  } while (after);
}
