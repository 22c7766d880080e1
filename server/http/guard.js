import { may, PUBLIC } from '../../rules/access.js';
import { refuse } from '../../rules/refusal.js';
import { createRateLimit } from './rateLimit.js';
import { accepted, Refused } from './refusals.js';

const BEARER = /^bearer +(\S+)$/i;

/** Route options that name the route's entry in the table of who may do what. */
export const needs = (action, options) => ({ ...options, config: { action } });

/** The hook that stands before every route. One that names no known action is refused. */
export function createGuard({ callers, lastContact }) {
  const memberCalls = createRateLimit({ count: 60_000, minutes: 1 });

  return async function guard(request) {
    const { action } = request.routeOptions.config;
    if (request.is404 || action === PUBLIC) return;

    const token = BEARER.exec(request.headers.authorization)?.[1];
    const caller = accepted(await callers.identify(token));
    await memberCalls.spend(caller.member.id);
    if (!may(caller.member, action)) throw new Refused(refuse('forbidden'));
    lastContact.note(caller.member);
    request.caller = caller;
  };
}
