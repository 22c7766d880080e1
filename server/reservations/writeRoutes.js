import { randomUUID } from 'node:crypto';
import { mayReadRide } from '../../rules/access.js';
import {
  answerInput,
  newRideInput,
  reportInput,
  seenInput,
  statusInput,
  toldInput,
} from '../../rules/input/rideActions.js';
import {
  costChangeInput,
  costInput,
  lateTapsInput,
  stopInput,
  timesInput,
} from '../../rules/input/rideRecord.js';
import { followingEditInput, seriesInput } from '../../rules/input/series.js';
import { readerOf } from '../../rules/ride/readers.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { JSON_TYPE } from '../http/requests.js';
import { lossesOf } from '../live/frames.js';
import { rideJsonFor } from '../rows/rides.js';
import {
  answerAction,
  costAction,
  costChangeAction,
  costRemovalAction,
  lateTapsAction,
  reportAction,
  seenAction,
  statusAction,
  stopAction,
  timesAction,
  toldAction,
} from './actions.js';
import { createRide, updateRide } from './forms.js';
import { expectAction } from './outcomes.js';
import { pruneOutcomesDaily } from './pruneOutcomes.js';
import { bookSeries, cancelFollowing, editFollowing } from './series.js';

const ACTION_ROUTES = [
  { path: 'status', access: 'changeStatus', schema: statusInput, action: statusAction },
  { path: 'seen', access: 'drive', schema: seenInput, action: seenAction },
  { path: 'told', access: 'manageRides', schema: toldInput, action: toldAction },
  { path: 'report', access: 'drive', schema: reportInput, action: reportAction },
  { path: 'answer', access: 'manageRides', schema: answerInput, action: answerAction },
  { path: 'stops', access: 'drive', schema: stopInput, action: stopAction },
  { path: 'costs', access: 'changeStatus', schema: costInput, action: costAction },
  { path: 'late-taps', access: 'manageRides', schema: lateTapsInput, action: lateTapsAction },
  { method: 'put', path: 'times', access: 'manageRides', schema: timesInput, action: timesAction },
  {
    method: 'patch',
    path: 'costs/:costId',
    access: 'manageRides',
    schema: costChangeInput,
    action: costChangeAction,
  },
  { method: 'delete', path: 'costs/:costId', access: 'manageRides', action: costRemovalAction },
];

export default async function rideWriteRoutes(app, services) {
  pruneOutcomesDaily(app, services);

  const { log } = services;
  const write = async ({ member, company }, action, ...input) =>
    accepted(await log.write(company.id, (transaction) => action(transaction, member, ...input)));

  app.post('/reservations', needs('manageRides'), async ({ caller, body }, reply) => {
    const id = parse(newRideInput, body).id ?? randomUUID();
    const plan = parse(seriesInput, body);
    const { ride, repeated } = await (plan.repeat || plan.cars > 1
      ? bookSeries(services, caller, id, plan, body).then(accepted)
      : write(caller, createRide, { id }, body));
    return reply.code(repeated ? 200 : 201).send(ride);
  });

  app.put('/reservations/:id', needs('manageRides'), async ({ caller, params, body }) => {
    const { following, changedEarlier } = parse(followingEditInput, body);
    if (following)
      return accepted(await editFollowing(services, caller, params.id, body, changedEarlier)).ride;
    return (await write(caller, updateRide, params.id, body)).ride;
  });

  for (const { method = 'post', path, access, schema, action } of ACTION_ROUTES) {
    app[method](`/reservations/:id/${path}`, needs(access), async (request, reply) => {
      const { caller, params, body } = request;
      const { id, ...named } = params;
      const input = { ...(schema && parse(schema, body)), ...named };
      if (input.following) return accepted(await cancelFollowing(services, caller, id, input)).ride;
      const work = (transaction) => action(transaction, caller.member, id, input);
      const expect = (transaction) => expectAction(transaction, caller.member, id, input);
      const { ride } = accepted(await log.write(caller.company.id, work, { urgent: true, expect }));
      // A repeated tap can arrive after the ride has gone to someone else.
      if (!mayReadRide(caller.member, ride)) {
        const lostTrips = lossesOf(caller.member, [ride]);
        return { id: ride.id, seq: ride.seq, removed: true, lostTrips };
      }
      reply.type(JSON_TYPE);
      return rideJsonFor(readerOf(caller.member), ride);
    });
  }
}
