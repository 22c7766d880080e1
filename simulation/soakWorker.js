// Runs schedules for soak.js, taking seeds from a counter that all its workers share.
import { parentPort, workerData } from 'node:worker_threads';
import { runSchedule } from './schedule.js';
import { openStage } from './world/stage.js';

// Each schedule leaves a company behind, and the server looks after all that it holds.
const SCHEDULES_PER_SERVER = 20;

const takeSeed = () => Atomics.add(workerData.nextSeed, 0, 1);

for (let seed = takeSeed(); seed <= workerData.lastSeed;) {
  const stage = await openStage();
  for (let run = 0; run < SCHEDULES_PER_SERVER && seed <= workerData.lastSeed; run += 1) {
    parentPort.postMessage({ seed });
    const { problems, tapCount } = await runSchedule(stage, seed);
    parentPort.postMessage({ seed, problems, tapCount });
    seed = takeSeed();
  }
  await stage.close();
}
