import { selectMember } from '../app/store/session.js';
import { canDrive, isOffice } from '../rules/access.js';
import { HOUR, MINUTE, SECOND } from '../rules/time.js';
import { findProblems } from './checks.js';
import { FAULTS, restart } from './faults.js';
import { ACCOUNT_MOVES, anyRide, DRIVER_MOVES, OFFICE_MOVES, READING_MOVES } from './moves.js';
import { AFTERNOON, createWorld } from './world/index.js';
import { FATES } from './world/network.js';

const EVENTS = 36;
const FIRST_RIDES = 3;
const CLOCK_LAGS = [0, 0, 0, HOUR, -HOUR, 72 * HOUR, 90 * SECOND];
const JUST_BEFORE_MIDNIGHT = AFTERNOON + 9 * HOUR - 30 * SECOND;

// Longer than an outage, a time-out and a back-off, one after the other.
const CALM_MS = 1.5 * MINUTE;

const weighted = (weights) => weights.map(([weight, ...value]) => ({ weight, value }));

const KINDS = weighted([
  [30, { tap: DRIVER_MOVES.tap }, canDrive],
  [20, DRIVER_MOVES, canDrive],
  [32, OFFICE_MOVES, isOffice],
  [5, { tickStop: DRIVER_MOVES.tickStop }, canDrive],
  [8, { editStops: OFFICE_MOVES.editStops, decideLateTaps: OFFICE_MOVES.decideLateTaps }, isOffice],
  [6, READING_MOVES, Boolean],
  [2, ACCOUNT_MOVES, Boolean],
  [25, FAULTS, Boolean],
]);

export const EVENT_NAMES = KINDS.flatMap(({ value: [events] }) => Object.keys(events));

/** One or two in the office and one or two drivers, the last of whom may have two browser tabs. */
async function setUp(world) {
  const { stage, random, office, kim, owner, sam, dana, devices } = world;
  const cast = random.helpers.arrayElement([
    [kim, sam],
    [owner, sam],
    [kim, dana, sam],
    [kim, owner, sam],
  ]);
  world.drivers = cast.filter(canDrive);
  for (let count = 0; count < FIRST_RIDES; count += 1) await office.book(anyRide(world));
  for (const member of cast) await world.openApp(member, random.helpers.arrayElement(CLOCK_LAGS));
  if (random.datatype.boolean(0.3)) await stage.until(devices.at(-1).addApp().start());
  await stage.pass(2 * SECOND);

  for (const device of devices) {
    device.record = {
      taps: [],
      clockJumps: 0,
      dismissed: new Set(),
      looks: [],
      hasSignedOut: false,
    };
  }
}

async function playEvent(world) {
  const { helpers } = world.random;
  const [events, concerns] = helpers.weightedArrayElement(KINDS);
  const [name, play] = helpers.objectEntry(events);
  const device = helpers.arrayElement(world.devices.filter(({ member }) => concerns(member)));
  const app = helpers.arrayElement(device.apps);
  if (events !== FAULTS && (app.isBusy || !app.select(selectMember))) return;

  device.note(name);
  if (events === FAULTS) return play(world, app);
  app.isBusy = true;
  await play(world, app);
  app.isBusy = false;
}

/**
 * A minute or two of work on bad networks, then calm, with no hint to any device that it has come.
 * `tamper` rewrites what devices send, to show that the checks can fail.
 */
export async function runSchedule(stage, seed, { tamper } = {}) {
  const world = await createWorld(stage, seed, seed % 5 ? AFTERNOON : JUST_BEFORE_MIDNIGHT);
  const { random, devices, trace } = world;
  await setUp(world);

  for (const device of devices) {
    const faultRate = random.helpers.arrayElement([0.05, 0.2, 0.5]);
    device.network.fateOf = () =>
      random.datatype.boolean(faultRate) ? random.helpers.objectValue(FATES) : FATES.delivered;
    device.timeToFix = () => random.helpers.arrayElement([0, 500, 5 * SECOND]);
    if (tamper) device.network.tamper = tamper;
  }
  for (let count = 0; count < EVENTS; count += 1) {
    playEvent(world);
    await stage.pass(random.helpers.arrayElement([60, 250, SECOND, 6 * SECOND]));
  }

  for (const { network, apps } of devices) {
    Object.assign(network, { carriesSockets: true, fateOf: () => FATES.delivered });
    for (const app of apps) app.onStored = null;
  }
  await stage.pass(SECOND);
  for (const { apps, record } of devices) {
    // Signing out in one tab signed out the other, which its user now reloads.
    const signedOut = apps.filter((app) => record.hasSignedOut && !app.select(selectMember));
    for (const app of signedOut) await stage.until(restart(world, app));
  }
  await stage.pass(CALM_MS);

  const problems = await findProblems(world);
  await world.end();
  return { problems, trace, tapCount: devices.flatMap(({ record }) => record.taps).length };
}
