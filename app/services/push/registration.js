import { dequal } from 'dequal/lite';
import { alertingChanged } from '../../store/alerts';
import { selectPreferences, selectWantsAlerts } from '../../store/preferences';
import { newId } from '../../device/ids';
import { languageTagFor } from '../language';
import { ApiError, isFinalRefusal } from '../sync/http';
import { createRetry, createTurns, systemClock } from '../sync/timing';
import { notifier } from '../../device/notifier';

/** Keeps the server's record of this device in step with its permission, token and language. */
export function createRegistration({ store, request }) {
  const localDevice = { token: `local-${newId()}`, platform: 'local' };
  const inTurn = createTurns();
  const retry = createRetry(systemClock, () => refresh());
  let pushDevice = null;
  let registered;
  let isStopped = false;

  const report = (change) => isStopped || store.dispatch(alertingChanged(change));

  async function wantedRegistration(permission) {
    const preferences = selectPreferences(store.getState());
    if (permission !== 'granted' || !selectWantsAlerts(store.getState())) return null;
    // Apple and Google are asked for a token only where the server could use one.
    if (!pushDevice && (await request({ url: '/features' })).push) {
      pushDevice = await notifier.device();
    }
    return { ...(pushDevice ?? localDevice), language: languageTagFor(preferences) };
  }

  async function tellServer(permission) {
    const data = await wantedRegistration(permission);
    if (isStopped || dequal(data, registered)) return;
    const call = data ? { method: 'PUT', data } : { method: 'DELETE' };
    registered = undefined;
    report(await request({ url: '/push-token', ...call }));
    registered = data;
    retry.reset();
  }

  function onFailure(error) {
    const mayPass = error instanceof ApiError && !isFinalRefusal(error);
    // Otherwise the phone gave no token, as in a build made without push keys.
    if (!mayPass) report({ reachesClosedApp: false });
    else if (!isStopped) retry.schedule();
  }

  /** Resolves with the token that the server now has, if any. */
  async function refresh() {
    const permission = await notifier.permission();
    report({ permission });
    await inTurn(() => tellServer(permission).catch(onFailure));
    return registered?.token;
  }

  const stopListening = notifier.onNewDevice((device) => {
    pushDevice = device;
    refresh();
  });

  return {
    refresh,
    stop() {
      isStopped = true;
      retry.reset();
      stopListening();
    },
  };
}
