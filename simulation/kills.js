import { randomInt, randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { DRIVER_STEPS } from '../rules/status.js';
import { toInstant } from '../rules/time.js';
import { scratchDatabase } from '../testing/database.js';
import { caller, rideForm, setUpFirm } from '../testing/firm.js';
import { spawnServer } from '../testing/serverProcess.js';

const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));
const WRITERS = 16;
const MOST_WRITES_PER_LIFE = 200;

async function reconnect({ url }, { refreshToken }) {
  const { accessToken, member } = await caller(url).post('/auth/refresh', { refreshToken });
  return { ...caller(url, accessToken), id: member.id };
}

/** Books and drives trips until the server stops answering. */
async function driveTrips(office, driver, onAcknowledged) {
  try {
    for (;;) {
      const ride = await office.post('/reservations', rideForm({ driverId: driver.id }));
      onAcknowledged({ id: ride.id, status: 'assigned', at: ride.statusTimes.assigned });
      for (const status of DRIVER_STEPS) {
        const at = toInstant(Date.now());
        await driver.post(`/reservations/${ride.id}/status`, { id: randomUUID(), status, at });
        onAcknowledged({ id: ride.id, status, at });
      }
    }
  } catch (error) {
    if (!error.isAxiosError) throw error;
  }
}

async function everyRide(office) {
  const rides = new Map();
  for (let after = ''; after !== null;) {
    const { reservations, next } = await office.get(`/reservations?limit=1000&after=${after}`);
    for (const ride of reservations) rides.set(ride.id, ride);
    after = next;
  }
  return rides;
}

/** Sends SIGKILL to a busy server, again and again, each time just as it has answered a write. */
export async function killUnderLoad(kills) {
  const place = await scratchDatabase();
  let server = await spawnServer(CLI, place);
  try {
    const { operator, hire } = await setUpFirm(server.url, server.setupToken);
    const people = [operator, await hire('driver', 'Sam Whitaker')];
    const acknowledged = [];

    for (let count = 0; count < kills; count += 1) {
      const [office, driver] = await Promise.all(people.map((one) => reconnect(server, one)));
      const killAt = acknowledged.length + randomInt(1, MOST_WRITES_PER_LIFE);
      const note = (write) => acknowledged.push(write) === killAt && server.stop('SIGKILL');
      await Promise.all(Array.from({ length: WRITERS }, () => driveTrips(office, driver, note)));
      const [, signal] = await server.stop();
      if (signal !== 'SIGKILL') throw new Error('The server stopped answering before its kill');
      server = await spawnServer(CLI, place);
    }

    const rides = await everyRide(await reconnect(server, operator));
    const isKept = ({ id, status, at }) => rides.get(id)?.statusTimes[status] === at;
    return { writeCount: acknowledged.length, lost: acknowledged.filter((one) => !isKept(one)) };
  } finally {
    await server.stop();
    await place.remove();
  }
}
