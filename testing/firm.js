// A company and its people, driven over HTTP as any other program would.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { HOUR, MINUTE, toInstant } from '../rules/time.js';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** `call` resolves with `{status, body, headers}`. The verbs resolve with the body, or throw. */
export function caller(url, accessToken) {
  async function call(method, path, data, headers) {
    const response = await axios.request({
      adapter: 'http',
      proxy: false,
      url: url + path,
      method,
      data,
      headers: {
        authorization: accessToken && `Bearer ${accessToken}`,
        ...(data === undefined && { 'content-type': false }),
        ...headers,
      },
      validateStatus: null,
    });
    return { status: response.status, body: response.data, headers: response.headers };
  }

  const verb = (method) => async (path, data) => {
    const { status, body } = await call(method, path, data);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  };
  return {
    url,
    call,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

/** A whole minute, as the form would give. */
export const inHours = (hours) =>
  toInstant(Math.round((Date.now() + hours * HOUR) / MINUTE) * MINUTE);

export const rideForm = (fields) => ({
  customerName: 'Northgate Capital',
  customerPhone: '(212) 555-0148',
  passengerName: 'Amara Okafor',
  passengerCount: 2,
  pickup: { text: 'JFK Terminal 4, Arrivals', lat: null, lng: null },
  dropoff: { text: '768 5th Ave, New York', lat: null, lng: null },
  pickupAt: inHours(1),
  serviceType: 'airport',
  vehicleType: 'SUV',
  ...fields,
});

function person(url, grant) {
  const api = caller(url, grant.accessToken);
  return {
    ...api,
    ...grant,
    id: grant.member.id,
    email: grant.member.email,
    ride: ({ id }) => api.get(`/reservations/${id}`),
    book: (fields) => api.post('/reservations', rideForm(fields)),
    edit: async ({ id }, fields) =>
      api.put(`/reservations/${id}`, { ...(await api.get(`/reservations/${id}`)), ...fields }),
    setStatus: ({ id }, status, more) =>
      api.post(`/reservations/${id}/status`, { status, ...more }),
  };
}

export const signIn = async (url, email, password = PASSWORD) =>
  person(url, await caller(url).post('/auth/login', { email, password }));

export const firmDetails = (details) => ({
  name: 'Harbor Black Car',
  timezone: 'America/New_York',
  operator: 'Jo Brandt',
  email: newEmail(),
  password: PASSWORD,
  ...details,
});

export async function setUpFirm(url, token, details) {
  const grant = await caller(url).post('/setup', firmDetails({ token, ...details }));
  const operator = person(url, grant);

  async function hire(role, displayName, more) {
    const { email } = await operator.post('/members', {
      role,
      displayName,
      email: newEmail(),
      password: PASSWORD,
      ...more,
    });
    return signIn(url, email);
  }
  return { company: grant.company, operator, hire };
}
