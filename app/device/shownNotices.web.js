import { update } from 'idb-keyval';

const HEAD_START_MS = 500;

/** In IndexedDB, whose transactions, unlike localStorage, hold across tabs. */
export async function changeShown(change) {
  // A tab that is in view gets to a notice first.
  if (document.hidden) await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  // Where storage is blocked, a repeat is better than silence.
  await update('shownNotices', change).catch(() => change());
}
