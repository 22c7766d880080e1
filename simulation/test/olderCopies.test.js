import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '../../rules/time.js';
import { pause } from '../world/stage.js';
import { befalls, pass, samsPhone } from './fixture.js';

const replyIsSlow = (deliver) => deliver().finally(() => pause(8 * SECOND));

const SLOW_COPIES = {
  'a tap’s reply': ({ tap, ride }) => tap(ride),
  'a poll': ({ app, office, ride, network }) => {
    network.silenceSockets();
    return office.edit(ride, { bags: 2 }).then(app.client.wake);
  },
  'a list': ({ app, ride }) => app.client.sync().lists.watch({ id: ride.id }),
};

for (const [source, ask] of Object.entries(SLOW_COPIES)) {
  /** What the phone shows once a copy from before the office's edit has landed after that edit. */
  async function shownAfter(t, edit) {
    const phone = await samsPhone(t);
    phone.network.fateOf = befalls(/^\/(reservations|changes)/, replyIsSlow, 1);
    await ask(phone);
    await pass(3 * SECOND);
    await edit(phone);
    phone.app.client.wake();
    await pass(7 * SECOND);
    return phone.shown(phone.ride);
  }

  test(`an older copy from ${source} doesn’t replace a newer one`, async (t) => {
    const edit = ({ office, ride }) => office.edit(ride, { flightNumber: 'DL 48' });
    assert.equal((await shownAfter(t, edit)).flightNumber, 'DL 48');
  });

  test(`an older copy from ${source} doesn’t bring back a trip that was taken away`, async (t) => {
    const edit = ({ office, ride, dana }) => office.edit(ride, { driverId: dana.id });
    assert.equal(await shownAfter(t, edit), undefined);
  });

  test(`an older copy from ${source} is dropped once the lists have been loaded afresh`, async (t) => {
    async function edit({ office, ride, dana, network }) {
      network.silenceSockets();
      // A completed trip goes with no notice of loss, which would also keep the older copy out.
      await office.setStatus(ride, 'completed');
      await office.edit(ride, { driverId: dana.id });
      await office.send('PATCH', '/company', { timezone: 'America/Toronto' });
    }
    assert.equal(await shownAfter(t, edit), undefined);
  });
}
