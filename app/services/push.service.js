import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import { selectAlerts } from '../store/alerts';
import { selectPreferences, selectWantsAlerts } from '../store/preferences';
import { selectMember } from '../store/session';
import { useClient } from './client';
import { notifier } from '../device/notifier';

/** A ref to the signed-in member's PushService. */
export const PushContext = createContext(null);

/** This device's notifications, with `turn(on)` to change them. */
export function useNotifications() {
  const client = useClient();
  const push = useContext(PushContext);
  const { permission, reachesClosedApp } = useSelector(selectAlerts);
  const isWanted = useSelector(selectWantsAlerts);
  const isDenied = () => selectAlerts(client.store.getState()).permission === 'denied';

  async function turn(on) {
    const wasDenied = isDenied();
    const state = client.store.getState();
    const { id } = selectMember(state);
    const others = selectPreferences(state).mutedBy.filter((other) => other !== id);
    client.setPreferences({ mutedBy: on ? others : [...others, id] });
    if (!on) return;
    await push.current.register();
    if (wasDenied && isDenied()) notifier.openSettings();
  }

  const isOn = isWanted && (permission === 'granted' || permission === 'unsupported');
  return { isOn, isWanted, permission, reachesClosedApp, turn };
}
