// What people do in a schedule. Each move takes the world and an app on which someone is signed in.
import { selectCalledOffTrips } from '../app/store/driverNews.js';
import { selectRefused } from '../app/store/queue.js';
import { selectRides } from '../app/store/shownRides.js';
import { lateRecordsOf } from '../rules/ride/lateRecords.js';
import { answersFor, REPORT_KINDS } from '../rules/ride/reports.js';
import { awaitsDriver, changesOf } from '../rules/ride/seen.js';
import { isFinished, isUnderWay, nextStep, STATUSES, stepBefore } from '../rules/status.js';
import { dayOf, MINUTE, SECOND, toInstant } from '../rules/time.js';
import { inHours, rideForm } from '../testing/firm.js';
import { pause } from './world/stage.js';

/** A move on one of the rides that the app shows, if any fits. */
const onRide = (fits, move) => (world, app) => {
  const rides = [...app.select(selectRides).values()].filter((ride) => fits(ride, app));
  return rides.length > 0 && move(world, app, world.random.helpers.arrayElement(rides));
};

const onOwnTrip = (fits, move) =>
  onRide((ride, { device }) => ride.driverId === device.member.id && fits(ride), move);

/** Once the app has shown a tap it is owed to the server. One cut short by a kill may go either way. */
async function press({ stage }, { device, clock }, ride, what, enqueue) {
  const tap = {
    number: ride.number,
    what,
    at: toInstant(clock.now()),
    trueTime: stage.server.now(),
    clockJumps: device.record.clockJumps,
    isOwed: false,
  };
  device.record.taps.push(tap);
  device.note(`${what} on #${ride.number}`);
  await enqueue();
  tap.isOwed = true;
}

function see({ stage }, app, trip) {
  const marked = Object.keys(changesOf(trip));
  app.device.record.looks.push({ trip, marked, at: toInstant(stage.server.now()) });
  return app.client.sync()?.queue.markSeen(trip);
}

export const DRIVER_MOVES = {
  tickStop: onOwnTrip(
    (ride) => !isFinished(ride) && ride.stops.length > 0,
    (world, app, ride) => {
      const index = world.random.number.int(ride.stops.length - 1);
      const tick = () => app.queue().tickStop(ride, index, !ride.stopTimes[index]);
      return press(world, app, ride, `stop ${ride.stops[index].text}`, tick);
    },
  ),
  addCost: onOwnTrip(Boolean, (world, app, ride) => {
    const cost = {
      kind: 'toll',
      amount: 1 + world.random.number.int(5000),
      currency: 'USD',
      note: '',
    };
    return press(world, app, ride, `cost ${cost.amount}`, () => app.queue().addCost(ride, cost));
  }),
  tap: onOwnTrip(nextStep, (world, app, ride) =>
    press(world, app, ride, nextStep(ride), () => app.queue().tap(ride, nextStep(ride))),
  ),
  report: onOwnTrip(
    (ride) => !isFinished(ride),
    (world, app, ride) => {
      const kind = world.random.helpers.arrayElement(REPORT_KINDS);
      return press(world, app, ride, kind, () =>
        app.queue().report(ride, { kind, note: 'Level 3', minutes: 10 }),
      );
    },
  ),
  openTrip: onOwnTrip(awaitsDriver, see),
  openTripAsItChanges: onOwnTrip(awaitsDriver, async (world, app, trip) => {
    const changes = [{ pickupAt: anyPickup(world) }, { driverId: null }];
    const change = world.random.helpers.arrayElement(changes);
    await app.run.wait(() => world.office.edit(trip, change).catch(() => {}));
    await see(world, app, trip);
  }),
  async readAlerts(world, app) {
    const { dismissed } = app.device.record;
    for (const trip of app.select(selectCalledOffTrips)) await see(world, app, trip);
    for (const { id } of app.select(selectRefused)) {
      dismissed.add(id);
      await app.queue().dismissRefusal(id);
    }
  },
};

// The office sees a failure on its screen, and may or may not try again.
const call = (app, method, path, data) =>
  app.client
    .request({ method, url: `/reservations${path}`, data, returnsRide: true })
    .catch(({ code }) => app.device.note(`told ${code}`));

const edit = (changesFor, fits = Boolean) =>
  onRide(fits, (world, app, ride) =>
    call(app, 'PUT', `/${ride.id}`, { ...ride, ...changesFor(world) }),
  );

const anyPickup = ({ random }) => inHours(random.helpers.arrayElement([-20, -1, 1, 5, 20, 100]));

const anyDriver = ({ random, drivers }) =>
  random.helpers.arrayElement([...drivers, ...drivers, ...drivers, { id: null }]).id;

const anyStops = ({ random }) =>
  random.helpers.arrayElements(['Hotel', 'Museum', 'Pier', 'Hotel'], { min: 0, max: 4 });

const anyPastTime = ({ random }, app) => toInstant(app.clock.now() - random.number.int(MINUTE));

export const anyRide = (world) => ({
  driverId: anyDriver(world),
  pickupAt: anyPickup(world),
  stops: anyStops(world),
});

export const OFFICE_MOVES = {
  book: (world, app) => call(app, 'POST', '', rideForm(anyRide(world))),
  movePickup: edit((world) => ({ pickupAt: anyPickup(world) })),
  editNotes: edit(({ random }) => ({
    passengerNotes: random.helpers.arrayElement(['', 'Door 4', 'Door 5']),
  })),
  reassign: edit((world) => ({ driverId: anyDriver(world) })),
  handOver: edit(
    (world) => ({ driverId: anyDriver(world), handoverAddress: 'Exit 9' }),
    isUnderWay,
  ),
  editStops: edit((world) => ({ stops: anyStops(world) })),
  setStatus: onRide(Boolean, (world, app, { id, version }) =>
    call(app, 'POST', `/${id}/status`, {
      status: world.random.helpers.arrayElement(STATUSES),
      at: world.random.helpers.maybe(() => anyPastTime(world, app)),
      version,
    }),
  ),
  correctTime: onRide(Boolean, (world, app, { id, version, status }) => {
    const step = world.random.helpers.arrayElement([status, stepBefore(status) ?? status]);
    const statusTimes = { [step]: anyPastTime(world, app) };
    return call(app, 'PUT', `/${id}/times`, { version, statusTimes });
  }),
  decideLateTaps: onRide(
    (ride) => lateRecordsOf(ride).length > 0,
    ({ random }, app, ride) =>
      call(app, 'POST', `/${ride.id}/late-taps`, {
        use: random.datatype.boolean(0.8),
        memberId: random.helpers.arrayElement(lateRecordsOf(ride)).memberId,
        seq: ride.seq,
      }),
  ),
  removeCost: onRide(
    ({ costs }) => costs.length > 0,
    (_, app, { id, costs }) => call(app, 'DELETE', `/${id}/costs/${costs[0].id}`),
  ),
  answer: onRide(
    (ride) => ride.report,
    ({ random }, app, ride) => {
      const report = random.helpers.arrayElement(ride.reports);
      return call(app, 'POST', `/${ride.id}/answer`, {
        reportId: report.id,
        answer: random.helpers.arrayElement(answersFor(ride, report)),
        note: random.helpers.maybe(() => 'Try door 5'),
      });
    },
  ),
  tellByPhone: onRide(
    ({ untold, driverId, seenAt }) => untold.length > 0 || (driverId && !seenAt),
    (_, app, { id, version, untold, driverId }) =>
      call(app, 'POST', `/${id}/told`, { memberId: untold[0] ?? driverId, version }),
  ),
};

/** Has a query on the screen for a while. */
const lookAt = (queryFor) =>
  onRide(Boolean, ({ random, company }, { client }, ride) => {
    const lookAway = client.sync().lists.watch(queryFor(ride, company));
    setTimeout(lookAway, random.number.int(20 * SECOND));
  });

export const READING_MOVES = {
  openDetail: lookAt(({ id }) => ({ id })),
  openDay: lookAt(({ pickupAt }, { timezone }) => ({ date: dayOf(pickupAt, timezone) })),
};

export const ACCOUNT_MOVES = {
  async signOutAndIn(world, { client, device, run }) {
    device.record.hasSignedOut = true;
    await client.signOut();
    await run.wait(() => pause(world.random.helpers.arrayElement([0, 10 * SECOND])));
    await client.signIn(await run.wait(() => world.grantFor(device.member)));
  },
};
