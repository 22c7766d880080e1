import { useEffect, useSyncExternalStore } from 'react';
import { MINUTE } from '../../rules/time';

const CHECK_EVERY_MS = 15 * MINUTE;
// public/office-screens.js fills it, if it exists.
const OFFICE_CACHE = 'office';

// Browsers offer service workers only over HTTPS and on localhost.
const { serviceWorker } = navigator;
let isServed = Boolean(serviceWorker?.controller);
let wasReplaced = false;

serviceWorker?.addEventListener('controllerchange', () => {
  wasReplaced = isServed;
  isServed = true;
});

async function storeApp(forOffice) {
  await (forOffice ? caches.open(OFFICE_CACHE) : caches.delete(OFFICE_CACHE));
  const registration = await serviceWorker.register('/app/service-worker.js');
  if (!registration.active) return;
  registration.active.postMessage(OFFICE_CACHE);
  await registration.update();
}

/**
 * Keeps the newest release stored for opening offline, with the office's screens only `forOffice`.
 * Every role has the same worker, because Chromium can hang a reload that meets a change of worker.
 */
export function useStoredApp(isSignedIn, forOffice) {
  useEffect(() => {
    if (!serviceWorker || !isSignedIn || __DEV__) return undefined;
    // Offline a check fails, and the next one tries again.
    const check = () => storeApp(forOffice).catch(() => {});
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    window.addEventListener('online', check);
    return () => {
      clearInterval(timer);
      window.removeEventListener('online', check);
    };
  }, [isSignedIn, forOffice]);
}

const reload = () => window.location.reload();

/** Reloads if what is stored is no longer what this page started with, and else looks for a release. */
export async function reloadIfReplaced() {
  if (wasReplaced) reload();
  else (await serviceWorker?.getRegistration())?.update().catch(() => {});
}

function subscribe(onChange) {
  serviceWorker?.addEventListener('controllerchange', onChange);
  return () => serviceWorker?.removeEventListener('controllerchange', onChange);
}

/** A function that opens the new release, once one has been downloaded; until then null. */
export const useNewRelease = () =>
  useSyncExternalStore(subscribe, () => wasReplaced) ? reload : null;
