import { useSelector } from 'react-redux';
import { may } from '../../rules/access';
import { api } from '../store/api';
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

function useGrantFrom(url) {
  const { signIn } = useClient();
  const post = usePost(url);
  return (data) => post(data).then(signIn);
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

export const { useFeaturesQuery, usePasswordLinkQuery, useChangeCompanyMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      features: build.query({ query: () => ({ url: '/features' }) }),
      passwordLink: build.query({
        query: (token) => ({ method: 'POST', url: '/auth/link', data: { token } }),
      }),
      changeCompany: build.mutation({
        query: (data) => ({ method: 'PATCH', url: '/company', data }),
      }),
    }),
  });
