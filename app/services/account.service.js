import { useSelector } from 'react-redux';
import { may } from '../../rules/access';
import { MOST_DEVICE_TOKENS } from '../../rules/input/account';
import { api } from '../store/api';
import { selectPreferences } from '../store/preferences';
import { selectCompany, selectMember } from '../store/session';
import { useClient } from './client';

export const useMember = () => useSelector(selectMember);

export const useCompany = () => useSelector(selectCompany);

/** Whether to draw the controls for an entry in the table of who may do what. */
export const useMay = (action) => useSelector((state) => may(selectMember(state), action));

// Not RTK Query mutations, which would keep the password and the tokens in the store.
function usePost(url) {
  const { request } = useClient();
  return (data) => request({ method: 'POST', url, data });
}

/** The device keeps a token for each member who has signed in on it, and shows them all next time. */
function useGrantFrom(url) {
  const { signIn, setPreferences } = useClient();
  const { deviceTokens = [] } = useSelector(selectPreferences);
  const post = usePost(url);
  return async (data) => {
    const grant = await post({ ...data, deviceTokens });
    const latestFirst = new Set([grant.deviceToken, ...deviceTokens].filter(Boolean));
    await setPreferences({ deviceTokens: [...latestFirst].slice(0, MOST_DEVICE_TOKENS) });
    await signIn(grant);
  };
}

export const useSignIn = () => useGrantFrom('/auth/login');

export const useSetUpCompany = () => useGrantFrom('/setup');

export const useChangePassword = () => usePost('/auth/password');

export const useMailResetLink = () => usePost('/auth/forgot');

/** Spends a link on a new password, and signs in with it. */
export function useChoosePassword() {
  const reset = usePost('/auth/reset');
  const signIn = useSignIn();
  return async ({ token, password }) => {
    const { email } = await reset({ token, password });
    await signIn({ email, password });
  };
}

export const { useFeaturesQuery, useLinkQuery, useChangeCompanyMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    features: build.query({ query: () => ({ url: '/features' }) }),
    link: build.query({
      query: ({ url, token }) => ({ method: 'POST', url, data: { token } }),
    }),
    changeCompany: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/company', data }),
    }),
  }),
});
