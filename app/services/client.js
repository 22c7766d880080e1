import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { SERVER_URL } from '../constants/config';
import { isHandheld } from '../device/handheld';
import { newId } from '../device/ids';
import { largeCache } from '../device/largeCache';
import { languageTagFor } from './language';
import { locate } from '../device/location';
import { createClient } from './sync/client';
import { createCorrectedClock } from './sync/correctedClock';
import { systemClock } from './sync/timing';
import { tokens } from '../device/tokens';

/** The app's one source of "now". `Date.now()` may be hours out, and is good only for durations. */
export const clock = createCorrectedClock(systemClock);

export const createDeviceClient = () =>
  createClient({
    serverUrl: SERVER_URL,
    storage: AsyncStorage,
    largeCache,
    isHandheld,
    tokens,
    openSocket: (url) => new WebSocket(url),
    clock,
    newId,
    locate,
    languageTagFor,
  });

export const ClientContext = createContext(null);

export const useClient = () => useContext(ClientContext);
