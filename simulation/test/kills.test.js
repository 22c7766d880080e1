import assert from 'node:assert/strict';
import { test } from 'node:test';
import { killUnderLoad } from '../kills.js';

test('kill -9 under load loses no acknowledged write', async () => {
  const { writeCount, lost } = await killUnderLoad(1);
  assert.ok(writeCount > 0);
  assert.deepEqual(lost, []);
});
