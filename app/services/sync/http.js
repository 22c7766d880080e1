import { create } from 'axios';
import { SECOND } from '../../../rules/time.js';

const TIMEOUT_MS = 15 * SECOND;

/** The server's `{code, message, fields}`, or the code `unreachable` when it gave no answer. */
export class ApiError extends Error {
  constructor({ code, message, fields, passedOn }, status) {
    super(message ?? code);
    Object.assign(this, { code, fields, passedOn, status });
  }
}

export const unreachable = () => new ApiError({ code: 'unreachable' });

export const endsSignIn = ({ code }) => code === 'unauthorized' || code === 'no_access';

/** Whether the server considered the request and said no, so that sending it again is useless. */
export const isFinalRefusal = (error) =>
  error.status >= 400 && error.status < 500 && error.status !== 429 && !endsSignIn(error);

/**
 * Returns `send(config)`, which resolves with the answer's body or throws an ApiError.
 * Each answer corrects the `clock`, if one is given.
 */
export function createHttp({ adapter, languageTag, clock, onReachability }) {
  const client = create({ adapter, timeout: TIMEOUT_MS, validateStatus: null });
  let answers = 0;

  return async function send(config) {
    const answersBefore = answers;
    const headers = { 'Accept-Language': languageTag(), ...config.headers };
    const correctClock = clock?.measure();
    const response = await client.request({ ...config, headers }).catch(() => null);

    // A hotel's sign-in page or a proxy's error can have any status, but not this header.
    if (!response?.headers['x-limo-dispatch'] || typeof response.data !== 'object') {
      // A slow failure says nothing of a connection that has answered since.
      if (answers === answersBefore) onReachability?.(false);
      throw unreachable();
    }
    answers += 1;
    const serverTime = Number(response.headers['x-server-time']);
    if (serverTime) correctClock?.(serverTime);
    onReachability?.(true);
    const { status, data } = response;
    if (status < 400) return data;
    throw new ApiError(
      config.responseType === 'blob' ? JSON.parse(await data.text()) : data,
      status,
    );
  };
}
