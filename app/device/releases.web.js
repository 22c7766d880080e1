import { useEffect, useSyncExternalStore } from 'react';
import { MINUTE } from '../../rules/time';

const CHECK_EVERY_MS = 15 * MINUTE;

// Browsers offer service workers only over HTTPS and on localhost.
const { serviceWorker } = navigator;
let servedBy = serviceWorker?.controller;
let wasReplaced = false;
let isOutdated = false;

serviceWorker?.addEventListener('controllerchange', () => {
  wasReplaced = Boolean(servedBy);
  // A worker of the other name means that another role has signed in.
  isOutdated ||= servedBy?.scriptURL === serviceWorker.controller.scriptURL;
  servedBy = serviceWorker.controller;
});

/**
 * Keeps the newest release stored for opening offline, with the office's screens only `forOffice`.
 * It waits for a sign-in, because Chromium can hang a reload that meets a change of worker.
 */
export function useStoredApp(isSignedIn, forOffice) {
  useEffect(() => {
    if (!serviceWorker || !isSignedIn || __DEV__) return undefined;
    // Offline a check fails, and the next one tries again.
    const check = () =>
      serviceWorker
        .register(forOffice ? '/app/service-worker.js' : '/app/driver-worker.js')
        .then((registration) => registration.active && registration.update())
        .catch(() => {});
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
  useSyncExternalStore(subscribe, () => isOutdated) ? reload : null;
