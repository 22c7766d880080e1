import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import InAppAlert from '../components/InAppAlert';
import { useClient } from '../services/client';
import { PushContext } from '../services/push.service';
import { present } from '../services/push/present';
import PushService from '../services/push/PushService';
import { selectPreferences, selectWantsAlerts } from '../store/preferences';
import { selectMember } from '../store/session';

const SIGN = 'PickupSign';

const screenOf = (navigation) => navigation.isReady() && navigation.getCurrentRoute()?.name;

function openNotice(navigation, { reservationId: id, number, kind }) {
  if (id) navigation.navigate('TripDetail', { id, number });
  else
    navigation.navigate('Tabs', { screen: kind === 'burst' ? 'Rides' : 'MyTrips' }, { pop: true });
}

/** Runs a PushService for as long as someone is signed in. It goes around the root navigator. */
export default function PushProvider({ children }) {
  const client = useClient();
  const navigation = useNavigation();
  const memberId = useSelector((state) => selectMember(state)?.id);
  const { language } = useSelector(selectPreferences);
  const wantsAlerts = useSelector(selectWantsAlerts);
  const push = useRef(null);
  const screen = useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => screenOf(navigation),
  );

  useEffect(() => {
    if (!memberId) return undefined;
    const service = new PushService(client, memberId);
    push.current = service;
    service.onReceive((notice) => present(client.store, notice, screenOf(navigation) === SIGN));
    const stopOpening = service.onOpen((notice) => openNotice(navigation, notice));
    // Signing in to a dispatch app is when the question makes most sense.
    if (selectWantsAlerts(client.store.getState())) service.register();
    return () => {
      push.current = null;
      stopOpening();
      service.stop();
    };
  }, [client, memberId, navigation]);

  useEffect(() => {
    push.current?.refresh();
  }, [memberId, language, wantsAlerts]);

  return (
    <PushContext value={push}>
      {children}
      {screen !== SIGN && (
        <InAppAlert
          sparesBack={screen === 'TripDetail'}
          onOpen={(notice) => openNotice(navigation, notice)}
        />
      )}
    </PushContext>
  );
}
