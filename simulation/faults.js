// What befalls a device, beside the fates of its requests. Each takes the world and an app.
import { selectMember } from '../app/store/session.js';
import { HOUR, MINUTE, SECOND } from '../rules/time.js';

const OUTLASTS_A_TOKEN_MS = 16 * MINUTE;

/** Someone whose app died halfway through signing out and in signs in again. */
export async function restart(world, app) {
  app.device.note('app killed');
  app.onStored = null;
  app.isBusy = true;
  const starting = app.restart();
  const { client, run, device } = app;
  await starting;
  if (!app.select(selectMember))
    await client.signIn(await run.wait(() => world.grantFor(device.member)));
  app.isBusy = false;
}

export const FAULTS = {
  restart,
  killBetweenWrites(world, app) {
    let writesLeft = world.random.number.int({ min: 1, max: 8 });
    app.onStored = () => --writesLeft === 0 && restart(world, app);
  },
  loseSignal({ random }, { device }) {
    device.network.loseSignal();
    // The system doesn't always say that the network is back.
    const isAnnounced = random.datatype.boolean();
    setTimeout(
      () => {
        device.network.hasSignal = true;
        if (isAnnounced) device.wake();
      },
      random.number.int(50 * SECOND),
    );
  },
  silenceSocket: (_, { device }) => device.network.silenceSockets(),
  cutSocket: (_, { device }) => device.network.cutSockets(),
  blockSockets(_, { device }) {
    device.network.carriesSockets = false;
    device.network.cutSockets();
  },
  expireTokens({ stage, devices }) {
    stage.server.advanceClock(OUTLASTS_A_TOKEN_MS);
    for (const { record } of devices) record.clockJumps += OUTLASTS_A_TOKEN_MS;
  },
  setClockBack({ random }, { device }) {
    const jump = random.number.int(random.helpers.arrayElement([MINUTE, HOUR]));
    device.clockLag += jump;
    device.record.clockJumps += jump;
  },
  renewLog({ random, office }) {
    const timezone = random.helpers.arrayElement(['America/Toronto', 'America/Detroit']);
    return office.send('PATCH', '/company', { timezone });
  },
  renameMember({ random, office }, { device }) {
    const displayName = random.string.alpha(8);
    return office.send('PATCH', `/members/${device.member.id}`, { displayName });
  },
};
