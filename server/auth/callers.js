import { createHmac } from 'node:crypto';
import { setImmediate } from 'node:timers';
import DataLoader from 'dataloader';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { refuse } from '../../rules/refusal.js';
import { companyFrom } from '../rows/companies.js';
import { preparedForList } from '../db/prepared.js';
import { MEMBER_COLUMNS, memberFrom } from '../rows/members.js';
import { withTimezoneRules } from './timezoneRules.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;

const selectSignIns = preparedForList((db, _, ids) =>
  db
    .selectFrom('signIns')
    .innerJoin('members', 'members.id', 'signIns.memberId')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select([...MEMBER_COLUMNS, 'epoch', 'seq', 'data', 'signIns.id as signInId'])
    .where('signIns.id', 'in', ids)
    .where('members.active', '=', 1),
);

/** The caller of each of these sign-ins, or undefined for one that has ended. */
async function callersOf(db, signInIds) {
  const companies = new Map();
  const callers = new Map();
  for (const row of await selectSignIns(db, {}, [...new Set(signInIds)])) {
    const { epoch, seq, data, companyId: id, signInId } = row;
    if (!companies.has(id))
      companies.set(id, { company: companyFrom({ id, data }), head: { epoch, seq } });
    const { company, head } = companies.get(id);
    callers.set(signInId, { member: memberFrom(row), company, head, signInId });
  }
  return signInIds.map((id) => callers.get(id));
}

/**
 * Turns access tokens into callers: `{member, company, head, signInId}`, where `head` is the end
 * of the company's log. The database decides each time; a token only says who is asking.
 */
export async function createCallers({ db, now }) {
  const { value: key } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Only the signature is remembered. Expiry is checked at each use, by the server's own clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache({ max: 10_000, memoMethod: (token) => verify(token) });

  // The calls that arrive in one turn of the event loop share a query.
  const signIns = new DataLoader((ids) => callersOf(db, ids), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  async function load(memberId, signInId) {
    const caller = await signIns.load(signInId);
    if (caller) return caller;
    const member = await db
      .selectFrom('members')
      .select('active')
      .where('id', '=', memberId)
      .executeTakeFirst();
    return refuse(member && !member.active ? 'no_access' : 'unauthorized');
  }

  function claimsOf(token) {
    try {
      const claims = verified.memo(token);
      return claims.exp * 1000 > now() ? claims : null;
    } catch {
      return null;
    }
  }

  /** Shows that a device has signed in as this member before. It gives no access. */
  const deviceTokenFor = (memberId) =>
    createHmac('sha256', key).update(`device ${memberId}`).digest('base64url');

  return {
    deviceTokenFor,

    async identify(token) {
      const claims = claimsOf(token);
      if (!claims) return refuse('unauthorized');
      return { expiresAt: claims.exp * 1000, ...(await load(claims.sub, claims.sid)) };
    },

    /** The answer to a sign-in or a refresh. */
    async grant({ id, memberId, refreshToken }) {
      const { refusal, member, company } = await load(memberId, id);
      if (refusal) return { refusal };
      const issuedAt = Math.floor(now() / 1000);
      const claims = {
        sub: memberId,
        sid: id,
        role: member.role,
        iat: issuedAt,
        exp: issuedAt + ACCESS_TOKEN_SECONDS,
      };
      const deviceToken = deviceTokenFor(memberId);
      return {
        accessToken: sign(claims),
        refreshToken,
        deviceToken,
        member,
        company: withTimezoneRules(company),
      };
    },
  };
}
