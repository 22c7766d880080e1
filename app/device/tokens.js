import * as SecureStore from 'expo-secure-store';

const KEY = 'signIns';

// Queued taps must go out while the phone is locked in a pocket.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
};
