import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { InvalidArgumentError, program } from 'commander';
import { killUnderLoad } from './kills.js';
import { runSchedule } from './schedule.js';
import { openStage } from './world/stage.js';

const PROGRESS_EVERY = 500;

function wholeNumber(text) {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}

function fail(seed, problems) {
  process.exitCode = 1;
  console.error([`Failed: npm run soak -- --seed ${seed}`, ...problems].join('\n  '));
}

async function replay(seed) {
  const stage = await openStage();
  const { trace, problems } = await runSchedule(stage, seed).finally(stage.close);
  console.log(trace.join('\n'));
  if (problems.length > 0) fail(seed, problems);
}

async function runSchedules({ schedules, workers }) {
  const nextSeed = new Int32Array(new SharedArrayBuffer(4)).fill(1);
  const total = { schedules: 0, taps: 0, failed: 0 };
  const report = () =>
    console.log(`${total.schedules} schedules, ${total.taps} taps, ${total.failed} failed`);

  function work() {
    let current;
    const worker = new Worker(new URL('soakWorker.js', import.meta.url), {
      workerData: { nextSeed, lastSeed: schedules },
    });
    function count({ seed, problems, tapCount = 0 }) {
      current = seed;
      if (!problems) return;
      total.schedules += 1;
      total.taps += tapCount;
      total.failed += Number(problems.length > 0);
      if (problems.length > 0) fail(seed, problems);
      if (total.schedules % PROGRESS_EVERY === 0 && total.schedules < schedules) report();
    }
    worker.on('message', count);
    worker.on('error', (error) => count({ seed: current, problems: [error.stack] }));
    return new Promise((resolve) => worker.on('exit', resolve));
  }

  await Promise.all(Array.from({ length: workers }, work));
  report();
}

async function runKills({ kills }) {
  const { writeCount, lost } = await killUnderLoad(kills);
  console.log(`${kills} kills, ${writeCount} acknowledged writes, ${lost.length} lost`, ...lost);
  if (lost.length > 0) process.exitCode = 1;
}

const options = program
  .name('npm run soak --')
  .option('--schedules <count>', 'how many seeds to run, from 1', wholeNumber, 10_000)
  .option('--kills <count>', 'how often to kill the server under load', wholeNumber, 100)
  .option('--workers <count>', 'schedules to run side by side', wholeNumber, availableParallelism())
  .option('--seed <number>', 'run only this schedule, and print all that happens', wholeNumber)
  .parse()
  .opts();

if ('seed' in options) await replay(options.seed);
else await Promise.all([runSchedules(options), runKills(options)]);
