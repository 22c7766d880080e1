import { jwtDecode } from 'jwt-decode';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { ApiError, endsSignIn } from './http.js';

const RENEW_EARLY_MS = MINUTE;

/**
 * Requests as one sign-in, renewing its access token as needed. Only the server's refusal calls
 * `onRefused`; a renewal that fails any other way just fails the request that needed it.
 */
export function createAuthorization({
  send,
  clock,
  baseURL,
  readRefreshToken,
  firstToken,
  onRenewed,
  onRefused,
}) {
  let access = firstToken && accessFrom(firstToken);
  let renewal = null;

  function accessFrom(token) {
    // Counted from receipt, because the phone's clock may be wrong.
    const { iat, exp } = jwtDecode(token);
    return { token, renewAt: clock.now() + (exp - iat) * SECOND - RENEW_EARLY_MS };
  }

  async function renew() {
    try {
      const refreshToken = await readRefreshToken();
      if (!refreshToken) throw new ApiError({ code: 'unauthorized' });
      const grant = await send({
        baseURL,
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      access = accessFrom(grant.accessToken);
      onRenewed?.(grant);
      return access.token;
    } catch (error) {
      if (endsSignIn(error)) onRefused(error.code);
      throw error;
    } finally {
      renewal = null;
    }
  }

  const accessToken = async () =>
    access?.renewAt > clock.now() ? access.token : (renewal ??= renew());

  function discard(token) {
    if (access?.token === token) access = null;
  }

  async function request(config, isRetry = false) {
    const token = await accessToken();
    try {
      return await send({ ...config, baseURL, headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      if (error.code === 'no_access') onRefused(error.code);
      if (error.code !== 'unauthorized' || isRetry) throw error;
      discard(token);
      return request(config, true);
    }
  }

  return { baseURL, readRefreshToken, accessToken, discard, request: (config) => request(config) };
}
