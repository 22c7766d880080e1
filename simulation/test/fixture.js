import { after } from 'node:test';
import { selectRide } from '../../app/store/shownRides.js';
import { nextStep } from '../../rules/status.js';
import { SECOND, toInstant } from '../../rules/time.js';
import { createWorld } from '../world/index.js';
import { FATES } from '../world/network.js';
import { openStage } from '../world/stage.js';

export const stage = await openStage();
after(stage.close);

export const { pass, until } = stage;

/** Sam's phone, live, with two trips on it, and the office on a line that never fails. */
export async function samsPhone(context) {
  const world = await createWorld(stage, 1);
  context.after(world.end);
  const { office } = world;
  const ride = await office.book({ driverId: world.sam.id });
  const other = await office.book({ driverId: world.sam.id });
  const app = await world.openApp(world.sam);
  await pass(2 * SECOND);

  return {
    ...world,
    ...app.device,
    app,
    ride,
    other,
    shown: ({ id }) => app.select(selectRide, id),

    /** Presses the trip's button. Resolves with what the server should come to hold. */
    async tap({ id }) {
      const trip = app.select(selectRide, id);
      const tap = { id, status: nextStep(trip), at: toInstant(app.clock.now()) };
      await until(app.queue().tap(trip, tap.status));
      return tap;
    },

    /** The taps that reached the server, applied or not, in the order that they did. */
    async arrived() {
      const log = [...(await office.history(ride)), ...(await office.history(other))];
      return log
        .filter(({ kind }) => kind === 'tapped' || kind === 'refused')
        .sort((a, b) => a.seq - b.seq)
        .map(({ reservationId, status, at }) => ({ id: reservationId, status, at }));
    },
  };
}

/** A `fateOf` under which the next `count` requests to a path meet this fate. */
export const befalls =
  (path, fate, count = Infinity) =>
  ({ url }) =>
    path.test(url) && count-- > 0 ? fate : FATES.delivered;
