import { may } from '../../rules/access.js';
import { refuse } from '../../rules/refusal.js';
import { dropLinksMadeBy, dropPasswordLinks } from '../auth/links.js';
import { endSignInsOf, setPassword } from '../auth/signIns.js';
import { refuseUnknownCar } from '../cars/rideCars.js';
import { madeBy } from '../log/entries.js';
import {
  claimEmail,
  emailTaken,
  findMember,
  insertMember,
  listMembers,
  updateMember,
} from '../rows/members.js';

export async function addMember({ db, company, append }, by, login) {
  const unknownCar = await refuseUnknownCar({ db, company }, login.carId);
  if (unknownCar) return unknownCar;
  if (!(await claimEmail(db, login.email))) return emailTaken();
  const member = await insertMember(db, company.id, login);
  await append({ kind: 'team', memberId: member.id, ...madeBy(by) });
  return { member };
}

async function isLastOperator(db, { id, companyId }) {
  const team = await listMembers(db, companyId);
  return !team.some((member) => member.id !== id && may(member, 'manageTeam'));
}

export async function changeMember(transaction, caller, id, { passwordHash, ...changes }) {
  const { db, company, append } = transaction;
  const before = await findMember(db, company.id, id);
  if (!before) return refuse('not_found');
  const member = { ...before, ...changes };
  const stepsDown = may(before, 'manageTeam') && !may(member, 'manageTeam');
  if (stepsDown && (await isLastOperator(db, before))) {
    return refuse('invalid', 'errors.lastOperator');
  }
  const unknownCar = await refuseUnknownCar(transaction, member.carId, before.carId);
  if (unknownCar) return unknownCar;
  const hasNewEmail = member.email !== before.email;
  if (hasNewEmail && !(await claimEmail(db, member.email))) return emailTaken();

  await updateMember(db, member);
  if (hasNewEmail || !member.active) await dropPasswordLinks(db, id);
  // While disabled, their sign-ins are kept only so that each device is told "no access".
  if (member.active && !before.active) await endSignInsOf(transaction, id);
  // A former operator may have kept links that they made for others.
  if (stepsDown) await dropLinksMadeBy(db, before);
  if (passwordHash) await setPassword(transaction, id, passwordHash, caller.signInId);
  const renamed = member.displayName !== before.displayName;
  const stoppedDriving = may(before, 'drive') && !may(member, 'drive');
  await append({ kind: 'team', memberId: id, renamed, stoppedDriving, ...madeBy(caller.member) });
  return { member };
}

/** The row stays, so that the member's rides keep their name. */
export const removeMember = (transaction, caller, id) =>
  changeMember(transaction, caller, id, { active: false, phone: '', removedAt: transaction.now });
