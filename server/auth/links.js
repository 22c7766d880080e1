// Single-use links: one with a member sets that member's password, one without creates the first company.
import { refuse } from '../../rules/refusal.js';
import { DAY, HOUR, toInstant } from '../../rules/time.js';
import { hashToken, randomToken } from '../secrets.js';

export const EMAILED_LINK_MS = HOUR;
export const HANDED_LINK_MS = 7 * DAY;

const expired = () => refuse('invalid', 'errors.linkExpired');

export async function createLink(db, memberId, now, lifetimeMs) {
  const link = { token: randomToken(), expiresAt: toInstant(now + lifetimeMs) };
  await db.deleteFrom('links').where('expiresAt', '<=', toInstant(now)).execute();
  await db
    .insertInto('links')
    .values({ tokenHash: hashToken(link.token), memberId, expiresAt: link.expiresAt })
    .execute();
  return { ...link, path: `/app/${memberId ? 'reset' : 'setup'}?token=${link.token}` };
}

const findLink = (memberIs) => async (db, token, now) => {
  const link = await db
    .selectFrom('links')
    .leftJoin('members', 'members.id', 'links.memberId')
    .select(['memberId', 'companyId', 'email'])
    .where('tokenHash', '=', hashToken(token))
    .where('memberId', memberIs, null)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return link ?? expired();
};

export const findSetupLink = findLink('is');
export const findPasswordLink = findLink('is not');

export async function spendLink(db, token) {
  const { numDeletedRows } = await db
    .deleteFrom('links')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return numDeletedRows ? {} : expired();
}

export const dropSetupLinks = (db) =>
  db.deleteFrom('links').where('memberId', 'is', null).execute();

export const dropPasswordLinks = (db, memberId) =>
  db.deleteFrom('links').where('memberId', '=', memberId).execute();

export const dropCompanyLinks = (db, companyId) =>
  db
    .deleteFrom('links')
    .where(
      'memberId',
      'in',
      db.selectFrom('members').select('id').where('companyId', '=', companyId),
    )
    .execute();
