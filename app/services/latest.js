import { useClient } from './client';

export function unlessMissing(error) {
  if (error.code !== 'not_found') throw error;
}

/** `latest(url)`: a record straight from the server, past any cache. Undefined if there is none. */
export function useLatest() {
  const { request } = useClient();
  return (url) => request({ url }).catch(unlessMissing);
}
