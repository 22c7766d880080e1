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
function useGrantFrom(url) {
  const client = useClient();
  return async (data) => client.signIn(await client.request({ method: 'POST', url, data }));
}

export const useSignIn = () => useGrantFrom('/auth/login');

export const useSetUpCompany = () => useGrantFrom('/setup');

export const { useFeaturesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    features: build.query({ query: () => ({ url: '/features' }) }),
  }),
});
