import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_NAMES, runSchedule } from '../schedule.js';
import { FATES } from '../world/network.js';
import { stage } from './fixture.js';

const SEEDS = Array.from({ length: 15 }, (_, index) => index + 1);

test('no tap is lost, doubled or re-timed, and every view ends equal to the server’s', async () => {
  const happened = new Set();
  for (const seed of SEEDS) {
    const { problems, trace } = await runSchedule(stage, seed);
    assert.deepEqual(problems, [], `npm run soak -- --seed ${seed}`);
    for (const line of trace) happened.add(line.split(' ').at(-1));
  }
  const events = [...EVENT_NAMES, ...Object.keys(FATES)];
  assert.deepEqual(
    events.filter((name) => !happened.has(name)),
    [],
  );
});

test('a finished trip that the office unassigns while the app restarts is no lost trip', async () => {
  for (const seed of [8887, 9222]) assert.deepEqual((await runSchedule(stage, seed)).problems, []);
});

test('a schedule repeats from its seed to the millisecond, whatever ran before it', async () => {
  async function coursesOf(seeds) {
    const courses = {};
    for (const seed of seeds) {
      // The server draws its own ids, which addresses hold.
      const { trace } = await runSchedule(stage, seed);
      courses[seed] = trace.map((line) => line.replace(/[\da-f-]{36}|\?\S+/g, ''));
    }
    return courses;
  }
  assert.deepEqual(await coursesOf([1, 2, 3, 4]), await coursesOf([4, 3, 2, 1]));
});

const without = (field, path) => (message) =>
  path.test(message.url)
    ? {
        ...message,
        url: message.url.replace(`${field}=`, 'ignored='),
        body: message.body && JSON.stringify({ ...JSON.parse(message.body), [field]: undefined }),
      }
    : message;

const seenWith = (change) => (message) =>
  /\/seen$/.test(message.url)
    ? { ...message, body: JSON.stringify(change(JSON.parse(message.body))) }
    : message;

const SABOTAGE = [
  [
    'the version that was seen',
    seenWith((body) => ({ ...body, version: body.version + 1 })),
    /seen but not shown/,
  ],
  [
    'whose trip was seen',
    seenWith((body) => ({ ...body, lost: true })),
    /seen but not shown.*whose/,
  ],
  ['de-duplication', without('id', /\/(status|report)$/), /doubled:/],
  ['catch-up', without('since', /^\/(changes|live)/), /view (lacks|differs)/],
  ['a tap’s own time', without('at', /\/status$/), /re-timed:/],
  ['a tap’s step', without('status', /\/status$/), /lost:/],
];

for (const [name, tamper, expected] of SABOTAGE) {
  test(`the checks fail when ${name} is taken off the wire`, async () => {
    for (const seed of SEEDS) {
      const { problems } = await runSchedule(stage, seed, { tamper });
      if (problems.some((problem) => expected.test(problem))) return;
    }
    assert.fail(`No schedule found ${expected}`);
  });
}
