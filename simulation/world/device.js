import { createClient } from '../../app/services/sync/client.js';
import { createCorrectedClock } from '../../app/services/sync/correctedClock.js';
import { concernsOtherTabs } from '../../app/services/sync/records.js';
import { systemClock } from '../../app/services/sync/timing.js';
import { createNetwork } from './network.js';
import { pause } from './stage.js';
import { createDisk } from './storage.js';

export const POSITION = { lat: 40.6441, lng: -73.7823 };

/** One run of the app. Once it is killed, nothing that it waits for ever comes. */
function createRun() {
  const run = {
    isDead: false,
    step: async (work) => (run.isDead ? new Promise(() => {}) : work()),
    wait: (work) => run.step(work).finally(() => run.step(() => {})),
  };
  return run;
}

/** The real client as an app, or a browser tab, on the device. */
function createApp(device, { random }) {
  const app = {
    device,
    /** Called after each change that the app makes to storage. */
    onStored: null,
    select: (selector, ...input) => selector(app.client.store.getState(), ...input),
    queue: () => app.client.sync().queue,
    kill() {
      app.run.isDead = true;
      app.client.stop();
    },
    restart() {
      app.kill();
      return app.start();
    },
    start() {
      app.run = createRun();
      const parts = partsFor(app.run);
      app.clock = parts.clock;
      app.client = createClient(parts);
      return app.client.start();
    },
  };

  function onChange(key) {
    app.onStored?.();
    for (const other of device.apps)
      if (other !== app && concernsOtherTabs(key)) other.client.wake();
  }

  function partsFor(run) {
    const keychain = device.keychain.storageFor(run);
    return {
      serverUrl: 'http://dispatch.test',
      storage: device.disk.storageFor(run, onChange),
      largeCache: {
        read: (name) => run.step(() => device.largeCache.get(name)),
        write: (name, text) => run.step(() => device.largeCache.set(name, text)),
        clear: () => run.step(() => device.largeCache.clear()),
      },
      isHandheld: () => false,
      tokens: {
        read: () => keychain.getItem('signIns'),
        write: (text) => keychain.setItem('signIns', text),
      },
      adapter: (config) => run.wait(() => device.network.adapter(config)),
      openSocket: device.network.openSocket,
      locate: () => run.wait(() => pause(device.timeToFix()).then(() => POSITION)),
      newId: () => random.string.uuid(),
      languageTagFor: () => 'en',
      clock: createCorrectedClock({
        now: device.now,
        random: () => random.number.float(),
        after: (milliseconds, call) => systemClock.after(milliseconds, () => run.isDead || call()),
      }),
    };
  }
  return app;
}

/** A phone or a computer. `clockLag` is how far behind its clock is. */
export function createDevice(world) {
  const device = {
    disk: createDisk(world.random),
    keychain: createDisk(world.random),
    largeCache: new Map(),
    network: createNetwork(world),
    apps: [],
    clockLag: 0,
    now: () => Date.now() - device.clockLag,
    timeToFix: () => 300,
    addApp() {
      device.apps.push(createApp(device, world));
      return device.apps.at(-1);
    },
    wake: () => device.apps.forEach(({ client }) => client.wake()),
  };
  return device;
}
