import { useSelector } from 'react-redux';
import { SERVER_URL } from '../constants/config';
import { api } from '../store/api';
import { selectPreferences } from '../store/preferences';
import { useClient } from './client';
import { i18n } from './language';
import { ApiError } from './sync/http';

/** The address typed on this phone: empty until there is one, and null if the build has its own. */
export const useChosenServer = () =>
  useSelector((state) => (SERVER_URL ? null : selectPreferences(state).serverUrl));

/** Keeps an address once a Limo Dispatch server has answered there, so no password goes to a typo. */
export function useChooseServer() {
  const client = useClient();
  return async (serverUrl) => {
    await client.request({ baseURL: serverUrl, url: '/health' }).catch(({ code }) => {
      const message = i18n.t('auth.server.noAnswer', { url: serverUrl });
      throw new ApiError({ code, fields: { serverUrl: message } });
    });
    await client.setPreferences({ serverUrl });
    client.store.dispatch(api.util.resetApiState());
  };
}
