// What people do in a schedule. Each move takes the world and an app on which someone is signed in.
import { selectRefused } from '../app/store/queue.js';
import { lossDismissed, selectLostTrips } from '../app/store/rides.js';
import { selectRides } from '../app/store/shownRides.js';
import { answersFor, REPORT_KINDS } from '../rules/ride/reports.js';
import { isFinished, nextStep, STATUSES } from '../rules/status.js';
import { dayOf, SECOND, toInstant } from '../rules/time.js';
import { inHours, rideForm } from '../testing/firm.js';

/** A move on one of the rides that the app shows, if any fits. */
const onRide = (fits, move) => (world, app) => {
  const rides = [...app.select(selectRides).values()].filter((ride) => fits(ride, app));
  return rides.length > 0 && move(world, app, world.random.helpers.arrayElement(rides));
};

const onOwnTrip = (fits, move) =>
  onRide((ride, { device }) => ride.driverId === device.member.id && fits(ride), move);

/** Once the app has shown a tap it is owed to the server. One cut short by a kill may go either way. */
async function press({ device }, ride, what, enqueue) {
  const tap = { number: ride.number, what, at: toInstant(device.now()), isOwed: false };
  device.record.taps.push(tap);
  device.note(`${what} on #${ride.number}`);
  await enqueue();
  tap.isOwed = true;
}

export const DRIVER_MOVES = {
  tap: onOwnTrip(nextStep, (_, app, ride) =>
    press(app, ride, nextStep(ride), () => app.queue().tap(ride, nextStep(ride))),
  ),
  report: onOwnTrip(
    (ride) => !isFinished(ride),
    ({ random }, app, ride) => {
      const kind = random.helpers.arrayElement(REPORT_KINDS);
      return press(app, ride, kind, () => app.queue().report(ride, { kind, note: 'Level 3' }));
    },
  ),
  openTrip: onOwnTrip(
    (ride) => !ride.seenAt,
    (_, app, ride) => app.queue().markSeen(ride),
  ),
  async dismissAlerts(_, app) {
    const { dismissed } = app.device.record;
    for (const id of app.select(selectLostTrips).keys()) {
      dismissed.add(id);
      app.client.store.dispatch(lossDismissed(id));
    }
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

const edit = (changesFor) =>
  onRide(Boolean, (world, app, ride) =>
    call(app, 'PUT', `/${ride.id}`, { ...ride, ...changesFor(world) }),
  );

const anyPickup = ({ random }) => inHours(random.helpers.arrayElement([-20, -1, 1, 5, 20, 100]));

const anyDriver = ({ random, drivers }) =>
  random.helpers.arrayElement([...drivers, ...drivers, ...drivers, { id: null }]).id;

export const anyRide = (world) => ({ driverId: anyDriver(world), pickupAt: anyPickup(world) });

export const OFFICE_MOVES = {
  book: (world, app) => call(app, 'POST', '', rideForm(anyRide(world))),
  movePickup: edit((world) => ({ pickupAt: anyPickup(world) })),
  editNotes: edit(({ random }) => ({ passengerNotes: random.string.alpha(8) })),
  reassign: edit((world) => ({ driverId: anyDriver(world) })),
  setStatus: onRide(Boolean, ({ random }, app, { id, version }) =>
    call(app, 'POST', `/${id}/status`, { status: random.helpers.arrayElement(STATUSES), version }),
  ),
  answer: onRide(
    (ride) => ride.report,
    ({ random }, app, ride) =>
      call(app, 'POST', `/${ride.id}/answer`, {
        reportId: ride.report.id,
        answer: random.helpers.arrayElement(answersFor(ride)),
      }),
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
    await client.signIn(await run.wait(() => world.grantFor(device.member)));
  },
};
