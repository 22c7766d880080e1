import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { refuse } from '../../rules/refusal.js';
import { MINUTE } from '../../rules/time.js';

const WORKER = new URL('./worker.js', import.meta.url);
const MOST_HEAP_MB = 512;
const TOO_MUCH = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const fewAtOnce = pLimit(2);

async function readInWorker(workerData) {
  const resourceLimits = { maxOldGenerationSizeMb: MOST_HEAP_MB };
  const worker = new Worker(WORKER, { workerData, resourceLimits });
  const records = [];
  try {
    for await (const [message] of on(worker, 'message', { signal: AbortSignal.timeout(MINUTE) })) {
      if (message.result) return { ...message.result, records };
      records.push(...message.records);
    }
  } catch (error) {
    if (TOO_MUCH.includes(error.code)) return refuse('too_large', 'files.refused.huge');
    throw error;
  } finally {
    await worker.terminate();
  }
}

/**
 * A file's `{columns, records, dayOrder, sheet}`, or a refusal. A long file takes seconds to read,
 * which on the server's own thread would hold up every tap.
 */
export const readFile = (job) => fewAtOnce(readInWorker, job);
