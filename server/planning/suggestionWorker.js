import { parentPort } from 'node:worker_threads';
import { suggestDrivers } from '../../rules/suggest/suggestDrivers.js';

const rides = [];

// The stored rides come a page at a time, as text, and then the rest of the question.
parentPort.on('message', ({ page, question }) => {
  if (page) rides.push(...page.map((data) => JSON.parse(data)));
  else
    parentPort.postMessage(JSON.stringify(suggestDrivers({ ...question, rides: rides.splice(0) })));
});
