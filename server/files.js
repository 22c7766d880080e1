import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Renames a finished file over another, and resolves once the rename would outlive a power cut. */
export async function moveIntoPlace(from, to) {
  await rename(from, to);
  // Windows can't sync a folder.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(to));
  await folder.sync().finally(() => folder.close());
}
