import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'signIns';

// A browser has no keychain. The Content-Security-Policy keeps other scripts away from this.
export const tokens = {
  read: () => AsyncStorage.getItem(KEY),
  write: (text) => AsyncStorage.setItem(KEY, text),
};
