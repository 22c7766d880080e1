import { lapsedBefore } from '../auth/signIns.js';
import { hashToken } from '../secrets.js';
import { PUSHED_PLATFORMS } from './gorush.js';

export const forgetDevice = (db, signInId) =>
  db.deleteFrom('pushTokens').where('signInId', '=', signInId).execute();

export const forgetToken = (db, token) =>
  db.deleteFrom('pushTokens').where('tokenHash', '=', hashToken(token)).execute();

/** A sign-in has one token, and a token belongs to the last sign-in that registered it. */
export async function storeDevice(db, device) {
  await forgetDevice(db, device.signInId);
  await db
    .insertInto('pushTokens')
    .values({ ...device, tokenHash: hashToken(device.token) })
    .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet(device))
    .execute();
}

/** The phones that a push can reach: each of an active member, who is still signed in on it. */
const reachable = (db, now) =>
  db
    .selectFrom('pushTokens')
    .innerJoin('signIns', 'signIns.id', 'pushTokens.signInId')
    .innerJoin('members', 'members.id', 'signIns.memberId')
    .where('platform', 'in', PUSHED_PLATFORMS)
    .where('active', '=', 1)
    .where('lastUsedAt', '>=', lapsedBefore(now));

const selectDevices = (db, now) =>
  reachable(db, now).select(['signInId', 'token', 'platform', 'language', 'memberId', 'role']);

export const listDevices = (db, companyId, now) =>
  selectDevices(db, now).where('pushTokens.companyId', '=', companyId).execute();

export const findDevice = (db, signInId, now) =>
  selectDevices(db, now).where('signInId', '=', signInId).executeTakeFirst();

export async function companiesWithDevices(db, now) {
  const rows = await reachable(db, now).select('pushTokens.companyId').distinct().execute();
  return rows.map(({ companyId }) => companyId);
}
