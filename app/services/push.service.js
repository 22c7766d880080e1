import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE } from '../../rules/time';
import { selectAlerts } from '../store/alerts';
import { api } from '../store/api';
import { selectPreferences } from '../store/preferences';
import { useClient } from './client';
import { notifier } from '../device/notifier';

/** A ref to the signed-in member's PushService. */
export const PushContext = createContext(null);

/** This device's notifications, with `turn(on)` to change them. */
export function useNotifications() {
  const client = useClient();
  const push = useContext(PushContext);
  const { permission, reachesClosedApp } = useSelector(selectAlerts);
  const isWanted = useSelector((state) => selectPreferences(state).notifications);
  const isDenied = () => selectAlerts(client.store.getState()).permission === 'denied';

  async function turn(notifications) {
    const wasDenied = isDenied();
    client.setPreferences({ notifications });
    if (!notifications) return;
    await push.current.register();
    if (wasDenied && isDenied()) notifier.openSettings();
  }

  const isOn = isWanted && (permission === 'granted' || permission === 'unsupported');
  return { isOn, isWanted, permission, reachesClosedApp, turn };
}

const { usePushReachQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pushReach: build.query({ query: () => ({ url: '/push-reach' }), providesTags: ['team'] }),
  }),
});

/** For the office: whether it is known that no push can reach this member's closed app. */
export function useIsOutOfReach(memberId) {
  const { data } = usePushReachQuery(undefined, { pollingInterval: MINUTE });
  return data?.memberIds.includes(memberId) === false;
}
