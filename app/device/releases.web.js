import { useSyncExternalStore } from 'react';
import { MINUTE } from '../../rules/time';

const CHECK_EVERY_MS = 15 * MINUTE;

// Browsers offer service workers only over HTTPS and on localhost.
const { serviceWorker } = navigator;
let servedBy = serviceWorker?.controller;

// Offline a check fails, and the next one tries again.
const check = () =>
  serviceWorker
    .register('/app/service-worker.js')
    .then((registration) => registration.active && registration.update())
    .catch(() => {});

if (serviceWorker && !__DEV__) {
  check();
  setInterval(check, CHECK_EVERY_MS);
  window.addEventListener('online', check);
  serviceWorker.addEventListener('controllerchange', () => (servedBy ??= serviceWorker.controller));
}

function subscribe(onChange) {
  serviceWorker?.addEventListener('controllerchange', onChange);
  return () => serviceWorker?.removeEventListener('controllerchange', onChange);
}

const isOutdated = () => Boolean(servedBy) && servedBy !== serviceWorker.controller;

/** A function that opens the new release, once one has been downloaded; until then null. */
export const useNewRelease = () =>
  useSyncExternalStore(subscribe, isOutdated) ? () => window.location.reload() : null;
