import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { refuse } from '../../rules/refusal.js';
import { companyFrom } from '../rows/companies.js';
import { prepared } from '../db/prepared.js';
import { MEMBER_COLUMNS, memberFrom } from '../rows/members.js';
import { withTimezoneRules } from './timezoneRules.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;

const selectCaller = prepared((db, $) =>
  db
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .leftJoin('signIns', (join) => join.on('signIns.id', '=', $.signInId))
    .select([...MEMBER_COLUMNS, 'epoch', 'seq', 'data', 'signIns.id as signInId'])
    .where('members.id', '=', $.memberId),
);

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

  async function load(memberId, signInId) {
    const [row] = await selectCaller(db, { memberId, signInId });
    if (row && !row.active) return refuse('no_access');
    if (!row?.signInId) return refuse('unauthorized');
    const { epoch, seq, data, companyId } = row;
    return {
      member: memberFrom(row),
      company: companyFrom({ id: companyId, data }),
      head: { epoch, seq },
      signInId,
    };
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
      return Object.assign(await load(claims.sub, claims.sid), { expiresAt: claims.exp * 1000 });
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
