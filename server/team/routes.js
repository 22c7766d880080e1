import { may } from '../../rules/access.js';
import { memberChangeInput, newMemberInput } from '../../rules/input/member.js';
import { refuse } from '../../rules/refusal.js';
import { toInstant } from '../../rules/time.js';
import { createLink, HANDED_LINK_MS, listLinksMadeBy } from '../auth/links.js';
import { hashPassword } from '../auth/passwords.js';
import { updateCarsOfRides } from '../cars/rideCars.js';
import { compressAnswers } from '../http/compression.js';
import { needs } from '../http/guard.js';
import { accepted, parse, Refused } from '../http/refusals.js';
import { addMember, changeMember, removeMember } from './changes.js';
import { findMember, listMembers } from '../rows/members.js';

const withHashedPassword = async ({ password, ...login }) => ({
  ...login,
  passwordHash: password ? await hashPassword(password) : null,
});

export default async function teamRoutes(app, { db, log, lastContact, now }) {
  await compressAnswers(app);
  async function requestedMember({ caller, params }) {
    const member = await findMember(db, caller.company.id, params.id);
    if (!member) throw new Refused(refuse('not_found'));
    return member;
  }

  const write = async (caller, work) => accepted(await log.write(caller.company.id, work)).member;

  app.get('/members', needs('readTeam'), async ({ caller }) => ({
    members: (await listMembers(db, caller.company.id)).map(lastContact.withLatest),
  }));

  app.get('/members/:id', needs('readTeam'), async (request) =>
    lastContact.withLatest(await requestedMember(request)),
  );

  app.post('/members', needs('manageTeam'), async ({ caller, body }, reply) => {
    const login = await withHashedPassword(parse(newMemberInput, body));
    return reply
      .code(201)
      .send(await write(caller, (transaction) => addMember(transaction, caller.member, login)));
  });

  app.patch('/members/:id', needs('manageTeam'), async ({ caller, params, body }) => {
    const changes = await withHashedPassword(parse(memberChangeInput, body));
    const member = await write(caller, (transaction) =>
      changeMember(transaction, caller, params.id, changes),
    );
    if ('carId' in changes)
      await updateCarsOfRides({ db, log }, caller.member, { driverId: member.id });
    return member;
  });

  app.delete('/members/:id', needs('manageTeam'), async ({ caller, params }) => {
    await write(caller, (transaction) => removeMember(transaction, caller, params.id));
    return {};
  });

  app.post('/members/:id/link', needs('manageTeam'), async (request, reply) => {
    const { id, companyId } = await requestedMember(request);
    const link = await log.write(companyId, async (transaction) => {
      // A link made just as its maker is demoted must not outlive that.
      const maker = await findMember(transaction.db, companyId, request.caller.member.id);
      if (!may(maker, 'manageTeam')) return refuse('forbidden');
      return createLink(transaction.db, id, now(), HANDED_LINK_MS, maker.id);
    });
    return reply.code(201).send(accepted(link));
  });

  app.get('/members/:id/links-made', needs('manageTeam'), async (request) => ({
    links: await listLinksMadeBy(db, await requestedMember(request), toInstant(now())),
  }));
}
