import { toInstant } from '../../rules/time.js';
import { startSignIn } from '../../server/auth/signIns.js';
import { insertCompany } from '../../server/company/companies.js';
import { insertMember } from '../../server/rows/members.js';
import { firmDetails, newEmail, rideForm } from '../../testing/firm.js';

/**
 * A company with an operator who also drives, a dispatcher and two drivers. They are put straight
 * into the database, since hashing their passwords would take longer than a whole schedule.
 */
export async function createFirm({ server, inject }) {
  const { db } = server;
  const now = () => toInstant(server.now());
  const { password, ...details } = firmDetails({ passwordHash: null });
  const { company, member: founder } = await insertCompany(db, details, now());
  const hire = (role, displayName, drives = false) =>
    insertMember(db, company.id, { role, displayName, drives, email: newEmail(), phone: '' });

  async function call(method, url, body, accessToken) {
    const headers = { authorization: `Bearer ${accessToken}` };
    const reply = await inject({ method, url, body, headers });
    if (reply.statusCode >= 300) throw new Error(`${method} ${url}: ${reply.body}`);
    return reply.json();
  }

  async function grantFor({ id }) {
    const { refreshToken } = await startSignIn(db, id, now());
    return call('POST', '/auth/refresh', { refreshToken });
  }

  let held;
  async function send(method, url, body) {
    if (held?.at !== now()) held = { at: now(), grant: grantFor(founder) };
    return call(method, url, body, (await held.grant).accessToken);
  }
  const ride = ({ id }) => send('GET', `/reservations/${id}`);

  /** The office on a line that never fails. */
  const office = {
    send,
    ride,
    rides: async () => (await send('GET', '/reservations')).reservations,
    history: async ({ id }) => (await send('GET', `/reservations/${id}/history`)).history,
    book: (fields) => send('POST', '/reservations', rideForm(fields)),
    edit: async ({ id }, fields) =>
      send('PUT', `/reservations/${id}`, { ...(await ride({ id })), ...fields }),
    setStatus: ({ id }, status) => send('POST', `/reservations/${id}/status`, { status }),
  };

  return {
    company,
    grantFor,
    office,
    owner: await hire('operator', 'Lee Marsh', true),
    kim: await hire('dispatcher', 'Kim Reyes'),
    sam: await hire('driver', 'Sam Whitaker'),
    dana: await hire('driver', 'Dana Cole'),
  };
}
