import { randomUUID } from 'node:crypto';
import { batchedRows } from '../db/batches.js';

/** What may leave the server. The password hash is not among them. */
export const MEMBER_COLUMNS = [
  'members.id',
  'members.companyId',
  'email',
  'displayName',
  'phone',
  'role',
  'drives',
  'carId',
  'active',
  'lastSignInAt',
  'lastContactAt',
];

export const memberFrom = (row) => ({
  id: row.id,
  companyId: row.companyId,
  email: row.email,
  displayName: row.displayName,
  phone: row.phone,
  role: row.role,
  drives: Boolean(row.drives),
  carId: row.carId,
  active: Boolean(row.active),
  lastSignInAt: row.lastSignInAt,
  lastContactAt: row.lastContactAt,
});

const teamOf = (db, companyId) =>
  db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('companyId', '=', companyId)
    .where('removedAt', 'is', null);

export async function listMembers(db, companyId) {
  const members = (await teamOf(db, companyId).execute()).map(memberFrom);
  return members.sort((a, b) => a.displayName.localeCompare(b.displayName));
}

const memberRows = batchedRows({
  table: 'members',
  keyOf: ({ id }) => id,
  select(db, likes) {
    const ids = likes.map(({ id }) => id);
    return teamOf(db, likes[0].companyId).where('id', 'in', ids).execute();
  },
});

/** Inside a write: has this member read along with the next one that is looked for. */
export const expectMember = (db, companyId, id) => memberRows.expect(db, { companyId, id });

export async function findMember(db, companyId, id) {
  const row = await memberRows.find(db, { companyId, id });
  return row && memberFrom(row);
}

export const findLogin = (db, email) =>
  db
    .selectFrom('members')
    .select(['id', 'companyId', 'email', 'passwordHash', 'active'])
    .where('email', '=', email)
    .executeTakeFirst();

/** Checking a password is slow, and it may be changed meanwhile. */
export const hasNewPassword = async (db, { email, passwordHash }) =>
  (await findLogin(db, email))?.passwordHash !== passwordHash;

/**
 * Emails are unique across companies, so no company's lock guards them. This locks the one row
 * that all companies share, until the transaction ends.
 */
export const lockLogins = (db) =>
  db
    .updateTable('secrets')
    .set((eb) => ({ value: eb.ref('value') }))
    .where('name', '=', 'signing')
    .execute();

/** Whether an email is free. A removed member keeps theirs only until someone else needs it. */
export async function claimEmail(db, email) {
  await lockLogins(db);
  await db
    .updateTable('members')
    .set({ email: null })
    .where('email', '=', email)
    .where('removedAt', 'is not', null)
    .execute();
  return !(await findLogin(db, email));
}

export function emailTaken() {
  const message = { key: 'errors.email_taken' };
  return { refusal: { code: 'email_taken', ...message, fields: { email: message } } };
}

export async function insertMember(db, companyId, login) {
  const row = await db
    .insertInto('members')
    .values({ ...login, id: randomUUID(), companyId, drives: Number(login.drives), active: 1 })
    .returningAll()
    .executeTakeFirstOrThrow();
  return memberFrom(row);
}

export const updateMember = (
  db,
  { id, email, displayName, phone, role, drives, carId, active, removedAt },
) =>
  db
    .updateTable('members')
    .set({
      email,
      displayName,
      phone,
      role,
      drives: Number(drives),
      carId,
      active: Number(active),
      removedAt,
    })
    .where('id', '=', id)
    .execute();
