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
  const { madeAt, unsure } = await restore(place, file, options).catch(
    failedTo(`restore ${file} to ${place.name}`),
  );
  console.log(`Restored ${place.name} to how it was at ${madeAt}.`);
  for (const { name, lastRide, lastInvoice } of unsure) {
    console.log(
      `${name} was in no readable database here, so any numbers that it issued since are unknown. ` +
        `The last known are ride ${lastRide || 'none'} and invoice ${lastInvoice || 'none'}, and it takes the next. ` +
        'If later ones went out, restore again with --next-ride and --next-invoice.',
    );
  }
}
