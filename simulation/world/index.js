import { SimpleFaker } from '@faker-js/faker';
import { MINUTE, toInstant } from '../../rules/time.js';
import { createDevice } from './device.js';
import { createFirm } from './firm.js';

/** 3 PM in the firm's New York. */
export const AFTERNOON = Date.parse('2027-03-10T20:00:00Z');

/** A firm and its devices on the stage. Every chance in it is drawn from `seed`. */
export async function createWorld(stage, seed, startsAt = AFTERNOON) {
  stage.setTime(startsAt);
  const random = new SimpleFaker({ seed });
  const firm = await createFirm(stage);
  const devices = [];
  const trace = [];

  return {
    ...firm,
    stage,
    random,
    devices,
    trace,

    /** The app on a new device, with the member signed in. */
    async openApp(member, clockLag = 0) {
      const note = (text) => trace.push(`${toInstant(Date.now())} ${member.displayName}: ${text}`);
      const device = Object.assign(createDevice({ stage, random, note }), {
        member,
        note,
        clockLag,
      });
      devices.push(device);
      const app = device.addApp();
      await stage.until(app.start());
      await stage.until(app.client.signIn(await firm.grantFor(member)));
      return app;
    },

    /**
     * Leaves nothing running, and takes whole minutes in all, so that every world meets the server's
     * own timers at the same moments.
     */
    async end() {
      for (const { apps } of devices) for (const app of apps) app.kill();
      await stage.pass(2 * MINUTE - ((Date.now() - startsAt) % MINUTE));
    },
  };
}
