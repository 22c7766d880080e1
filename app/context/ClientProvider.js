import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { ClientContext, createDeviceClient } from '../services/client';
import { i18n, languageFor } from '../services/language';
import { onWakeup } from '../device/wakeups';
import { concernsOtherTabs } from '../services/sync/records';
import { selectPreferences } from '../store/preferences';

function followLanguage(store) {
  let shown;
  return store.subscribe(() => {
    const language = languageFor(selectPreferences(store.getState()));
    if (language === shown) return;
    shown = language;
    i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  });
}

/** Runs this device's client, and with it the store, the feed and the queue. */
export default function ClientProvider({ children }) {
  const [client] = useState(createDeviceClient);

  useEffect(() => {
    const stops = [
      followLanguage(client.store),
      onWakeup(client.wake, concernsOtherTabs),
      client.stop,
    ];
    client.start();
    return () => stops.forEach((stop) => stop());
  }, [client]);

  return (
    <ClientContext value={client}>
      <Provider store={client.store}>{children}</Provider>
    </ClientContext>
  );
}
