import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { SERVER_URL } from '../constants/config';
import { newId } from '../device/ids';
import { languageTagFor } from './language';
import { locate } from '../device/location';
import { createClient } from './sync/client';
import { systemClock } from './sync/timing';
import { tokens } from '../device/tokens';

export const createDeviceClient = () =>
  createClient({
    serverUrl: SERVER_URL,
    storage: AsyncStorage,
    tokens,
    openSocket: (url) => new WebSocket(url),
    clock: systemClock,
    newId,
    locate,
    languageTagFor,
  });

export const ClientContext = createContext(null);

export const useClient = () => useContext(ClientContext);
