import { randomUUID } from 'node:crypto';
import { DAY, toInstant } from '../../rules/time.js';
import { hashToken, randomToken } from '../secrets.js';
import { dropPasswordLinks } from './links.js';

const IDLE_LIMIT_MS = 90 * DAY;

/** A sign-in last used before this has lapsed. */
export const lapsedBefore = (now) => toInstant(Date.parse(now) - IDLE_LIMIT_MS);

export async function startSignIn(db, memberId, now) {
  const signIn = { id: randomUUID(), memberId };
  const refreshToken = randomToken();
  await db
    .deleteFrom('signIns')
    .where('memberId', '=', memberId)
    .where('lastUsedAt', '<', lapsedBefore(now))
    .execute();
  await db
    .insertInto('signIns')
    .values({ ...signIn, tokenHash: hashToken(refreshToken), lastUsedAt: now })
    .execute();
  await db.updateTable('members').set({ lastSignInAt: now }).where('id', '=', memberId).execute();
  return { ...signIn, refreshToken };
}

export const findSignIn = (db, refreshToken, now) =>
  db
    .selectFrom('signIns')
    .innerJoin('members', 'members.id', 'signIns.memberId')
    .select(['signIns.id', 'memberId', 'companyId'])
    .where('tokenHash', '=', hashToken(refreshToken))
    .where('lastUsedAt', '>=', lapsedBefore(now))
    .executeTakeFirst();

export const hasEnded = async (db, signInId) =>
  !(await db.selectFrom('signIns').select('id').where('id', '=', signInId).executeTakeFirst());

export const extendSignIn = ({ db, now }, id) =>
  db.updateTable('signIns').set({ lastUsedAt: now }).where('id', '=', id).execute();

/** The log entry makes every server look again at this member's sockets. */
export async function endSignIn({ db, append }, { id, memberId }) {
  await db.deleteFrom('signIns').where('id', '=', id).execute();
  await append({ kind: 'signed_out', memberId });
}

/** Their push tokens go with them. */
export async function endSignInsOf({ db, append }, memberId, keptSignInId = '') {
  await db
    .deleteFrom('signIns')
    .where('memberId', '=', memberId)
    .where('id', '!=', keptSignInId)
    .execute();
  await append({ kind: 'signed_out', memberId });
}

/** Also ends the member's links and their sign-ins, but for the one that made the change. */
export async function setPassword(transaction, memberId, passwordHash, keptSignInId) {
  const { db } = transaction;
  await db.updateTable('members').set({ passwordHash }).where('id', '=', memberId).execute();
  await dropPasswordLinks(db, memberId);
  await endSignInsOf(transaction, memberId, keptSignInId);
}
