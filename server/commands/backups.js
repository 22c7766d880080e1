import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';
import { failedTo } from '../systemErrors.js';
import { placeFor } from './database.js';

export async function backUpTo(options, settings, file) {
  const place = placeFor(options, settings);
  await backUp(place, file).catch(failedTo(`back up ${place.name} to ${file}`));
  console.log(`Backed up ${place.name} to ${file}.`);
}

export async function restoreFrom(options, settings, file) {
  const place = placeFor(options, settings);
  const { madeAt } = await restore(place, file).catch(failedTo(`restore ${file} to ${place.name}`));
  console.log(`Restored ${place.name} to how it was at ${madeAt}.`);
}
