import { isRoutine } from '../../../rules/notices';
import { SECOND } from '../../../rules/time';
import { inAppAlertAdded, selectAlerts } from '../../store/alerts';
import { selectWantsAlerts } from '../../store/preferences';
import { isInFront } from '../../device/foreground';
import { notifier } from '../../device/notifier';

let nudgedAt = 0;

function showInApp(store, notice) {
  store.dispatch(inAppAlertAdded(notice));
  // Notices that come together share one sound.
  if (isRoutine(notice) || Date.now() - nudgedAt < SECOND) return;
  nudgedAt = Date.now();
  notifier.nudge();
}

/**
 * Raises a notice through the system, or else in the app. Nothing may cover the pickup sign, so
 * there a notice waits as an in-app alert.
 */
export function present(store, notice, isSignShowing) {
  const state = store.getState();
  if (!selectWantsAlerts(state)) return;
  if (selectAlerts(state).permission !== 'granted' || (isSignShowing && isInFront())) {
    showInApp(store, notice);
  } else {
    notifier.show(notice).catch(() => showInApp(store, notice));
  }
}
