import { readdirSync } from 'node:fs';
import { stringify } from 'node:querystring';
import { staffedFirm } from './fixture.js';

const FOLDER = new URL('./routes/', import.meta.url);

/**
 * Every route, from the files in routes/: `'METHOD /path/:id': {outcomes, sample}`. The optional
 * `sample(cast, caller)` prepares one valid request and resolves with its `{params, query, body}`.
 * It is called again for each request, so it makes afresh whatever a request uses up.
 */
export const ROUTES = {};
for (const file of readdirSync(FOLDER)) {
  Object.assign(ROUTES, (await import(new URL(file, FOLDER))).default);
}

/** A company with one caller of each kind in outcomes.js. */
export async function createCast(server) {
  const { sam: driver, dana: formerDriver, ...firm } = await staffedFirm(server);
  const [otherDriver, disabled, { operator: outsider }] = await Promise.all([
    firm.hire('driver', 'Lee Novak'),
    firm.hire('operator', 'Pat Ellis', { drives: true }),
    server.addFirm({ name: 'Rival Cars', operator: 'Robin Vale' }),
  ]);
  await firm.operator.patch(`/members/${disabled.id}`, { active: false });
  await outsider.patch(`/members/${outsider.id}`, { drives: true });

  return {
    ...firm,
    server,
    nobody: server.visitor,
    driver,
    formerDriver,
    otherDriver,
    disabled,
    outsider,
    /** A ride that was `formerDriver`'s and is now `driver`'s. */
    async newRide(fields) {
      const ride = await firm.dispatcher.book({ ...fields, driverId: formerDriver.id });
      return firm.dispatcher.edit(ride, { driverId: driver.id });
    },
  };
}

/** Someone whose call to the route succeeds. */
export const memberFor = (route, { operator, driver }) =>
  ROUTES[route].outcomes.operator === 'forbidden' ? driver : operator;

export async function sampleOf(route, cast, caller) {
  const [method, pattern] = route.split(' ');
  return {
    method,
    pattern,
    params: {},
    query: {},
    ...(await ROUTES[route].sample?.(cast, caller)),
  };
}

export function pathOf({ pattern, params, query }, encode = encodeURIComponent) {
  const path = pattern.replace(/:(\w+)|\*/g, (_, name = '*') => encode(params[name]));
  const search = stringify(query, '&', '=', { encodeURIComponent: encode });
  return search ? `${path}?${search}` : path;
}

/** Makes one valid call to every route, and resolves with the requests. */
export async function useEveryRoute(cast) {
  const requests = [];
  for (const route of Object.keys(ROUTES)) {
    const member = memberFor(route, cast);
    const request = await sampleOf(route, cast, member);
    await member.call(request.method, pathOf(request), request.body);
    requests.push(request);
  }
  return requests;
}
