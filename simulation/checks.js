// What must hold once a schedule has calmed down. Each check yields what it finds wrong.
import { isDeepStrictEqual } from 'node:util';
import { selectConnection } from '../app/store/connection.js';
import { selectRefused, selectWaiting } from '../app/store/queue.js';
import { selectMember } from '../app/store/session.js';
import { selectRides } from '../app/store/shownRides.js';
import { isOffice, mayReadRide } from '../rules/access.js';
import { readerOf, rideFor } from '../rules/ride/readers.js';
import { isOpen } from '../rules/status.js';
import { addDays, dayOf } from '../rules/time.js';
import { nameOf, RECORD_CHECKS } from './recordChecks.js';
import { lossesAreTold, seenMeansShown } from './seenChecks.js';

const FROM_THE_QUEUE = [
  'tapped',
  'tapped_earlier',
  'tapped_after',
  'stop_ticked',
  'cost_added',
  'reported',
  'refused',
];

/** By ride, step and time rather than by id, so that the check leans on nothing that it checks. */
function nameOfEntry({ trip, at, attempt, ...entry }) {
  const { status, report, stop, cost } = attempt ?? entry;
  const added = (stop && `stop ${stop.text}`) ?? (cost && `cost ${cost.amount}`);
  return nameOf({ number: trip.number, what: added ?? report?.kind ?? status, at });
}

const arrivalsFrom = ({ member }, log) =>
  log.filter(({ kind, byMemberId }) => byMemberId === member.id && FROM_THE_QUEUE.includes(kind));

function* taps(device, { log }) {
  const made = device.record.taps.map(nameOf);
  const arrived = arrivalsFrom(device, log).map(nameOfEntry);
  for (const tap of device.record.taps) {
    const count = arrived.filter((name) => name === nameOf(tap)).length;
    if (count === 0 && tap.isOwed) yield `lost: ${nameOf(tap)}`;
    if (count > 1) yield `doubled: ${nameOf(tap)}`;
  }
  for (const name of arrived) if (!made.includes(name)) yield `re-timed: ${name}`;
  const places = [...new Set(arrived)].map((name) => made.indexOf(name));
  if (places.some((place, index) => place < places[index - 1])) yield `out of order: ${arrived}`;
}

function* refusals(device, { log }) {
  for (const app of device.apps) {
    const shown = app.select(selectRefused).map(({ id }) => id);
    for (const entry of arrivalsFrom(device, log)) {
      const isTold = shown.includes(entry.id) || device.record.dismissed.has(entry.id);
      if (entry.kind === 'refused' && !isTold) yield `refusal untold: ${nameOfEntry(entry)}`;
      if (entry.kind !== 'refused' && isTold) yield `false refusal: ${nameOfEntry(entry)}`;
    }
  }
}

/** Unless the office moved the ride, a wrong step means that the screen had slipped back. */
function* steps(device, { log }) {
  if (device.apps.length > 1) return;
  for (const entry of arrivalsFrom(device, log).filter(({ reason }) => reason === 'wrong_step')) {
    const wasMoved = log.some(
      ({ reservationId, seq, kind, status }) =>
        reservationId === entry.reservationId &&
        seq < entry.seq &&
        status &&
        !['booked', ...FROM_THE_QUEUE].includes(kind),
    );
    if (!wasMoved) yield `asked for twice: ${nameOfEntry(entry)}`;
  }
}

function mustShow(member, ride, today, timezone) {
  const day = dayOf(ride.pickupAt, timezone);
  if (ride.driverId === member.id && (isOpen(ride) || day >= today)) return true;
  return isOffice(member) && (day < today ? isOpen(ride) : day <= addDays(today, 1));
}

function* views({ member, apps }, { rides, now, company: { timezone } }) {
  const today = dayOf(now, timezone);
  for (const app of apps) {
    for (const ride of rides) {
      const shown = app.select(selectRides).get(ride.id);
      if (!shown && mustShow(member, ride, today, timezone)) yield `view lacks #${ride.number}`;
      if (
        shown &&
        !(mayReadRide(member, ride) && isDeepStrictEqual(shown, rideFor(readerOf(member), ride)))
      )
        yield `view differs on #${ride.number}: seq ${shown.seq}, not ${ride.seq}`;
    }
  }
}

function* health({ apps }) {
  for (const app of apps) {
    if (!app.select(selectMember)) yield 'signed out';
    if (app.select(selectWaiting).length > 0) yield 'queue stuck';
    if (app.select(selectConnection) !== 'live') yield `still ${app.select(selectConnection)}`;
  }
}

export async function findProblems({ stage, devices, company, office }) {
  const rides = await office.rides();
  const log = (await Promise.all(rides.map(office.history))).flat().sort((a, b) => a.seq - b.seq);
  const open = await office.send('GET', '/reservations?open=true');
  const openIds = new Set(open.reservations.map(({ id }) => id));
  return devices.flatMap((device) =>
    [taps, refusals, steps, lossesAreTold, seenMeansShown, views, health, ...RECORD_CHECKS]
      .flatMap((check) => [
        ...check(device, { rides, log, company, openIds, now: stage.server.now() }),
      ])
      .map((problem) => `${device.member.displayName}: ${problem}`),
  );
}
