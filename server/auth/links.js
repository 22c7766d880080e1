// Single-use links: one with a member sets that member's password, one without creates the first company.
import { refuse } from '../../rules/refusal.js';
import { DAY, HOUR, toInstant } from '../../rules/time.js';
import { hashToken, randomToken } from '../secrets.js';

export const HANDED_LINK_MS = 7 * DAY;
const EMAILED_LINK_MS = HOUR;

// A link's `madeBy` is an operator's id, one of these, or null if the first release made it.
const BY_COMMAND = 'command';
const BY_EMAIL = 'email';

const expired = () => refuse('invalid', 'errors.linkExpired');

const deleteLinksOf = (db, memberId) => db.deleteFrom('links').where('memberId', '=', memberId);

async function insertLink(db, memberId, now, lifetimeMs, madeBy) {
  const link = { token: randomToken(), expiresAt: toInstant(now + lifetimeMs) };
  await db.deleteFrom('links').where('expiresAt', '<=', toInstant(now)).execute();
  await db
    .insertInto('links')
    .values({ tokenHash: hashToken(link.token), memberId, madeBy, expiresAt: link.expiresAt })
    .execute();
  return { ...link, path: `/app/${memberId ? 'reset' : 'setup'}?token=${link.token}` };
}

/** A member's earlier links stop working. */
export async function createLink(db, memberId, now, lifetimeMs, madeBy = BY_COMMAND) {
  if (memberId) await dropPasswordLinks(db, memberId);
  return insertLink(db, memberId, now, lifetimeMs, madeBy);
}

/** Anyone can ask for this one, so it leaves alone a link that the member was handed. */
export async function createEmailedLink(db, memberId, now) {
  await deleteLinksOf(db, memberId).where('madeBy', '=', BY_EMAIL).execute();
  return insertLink(db, memberId, now, EMAILED_LINK_MS, BY_EMAIL);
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

export const dropPasswordLinks = (db, memberId) => deleteLinksOf(db, memberId).execute();

/** The links to others' logins that an operator made, or may have made. */
const linksMadeBy = (db, { id, companyId }) =>
  db
    .selectFrom('links')
    .innerJoin('members', 'members.id', 'links.memberId')
    .where('companyId', '=', companyId)
    .where('memberId', '!=', id)
    .where((eb) => eb('madeBy', '=', id).or('madeBy', 'is', null));

export const listLinksMadeBy = (db, operator, now) =>
  linksMadeBy(db, operator)
    .select(['memberId', 'displayName'])
    .distinct()
    .where('expiresAt', '>', now)
    .orderBy('displayName')
    .execute();

export const dropLinksMadeBy = (db, operator) =>
  db
    .deleteFrom('links')
    .where('tokenHash', 'in', linksMadeBy(db, operator).select('tokenHash'))
    .execute();
