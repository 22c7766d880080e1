import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { isFinished, rankOf, stepBefore } from '../status.js';
import { officeChange } from './office.js';
import { withReports } from './openReports.js';
import { awaitsDriver } from './seen.js';
import { movedByOffice } from './steps.js';
import { obstacleFor, refuseDriver } from './taps.js';

export const REPORT_KINDS = ['decline', 'no_show', 'late', 'breakdown', 'mistake', 'other'];

const ONCE_COMPLETED = ['mistake', 'other'];

/** The office may also answer by reassigning, since a change of driver closes every report. */
export const ANSWERS = ['keep_waiting', 'cancel_no_show', 'step_back', 'noted'];

const isBeforeBoarding = ({ status }) => rankOf(status) < rankOf('in_progress');

/** The reports that a driver is offered as the ride stands. */
export function reportKindsFor(ride) {
  if (ride.status === 'completed') return ONCE_COMPLETED;
  return REPORT_KINDS.filter((kind) => kind !== 'decline' || isBeforeBoarding(ride));
}

export function openReport(ride, { id, kind, note, minutes, at }, { by }) {
  const said = { kind, note, ...(kind === 'late' && minutes && { minutes }) };
  const obstacle = obstacleFor(by, ride);
  if (obstacle && !(obstacle === 'completed' && ONCE_COMPLETED.includes(kind))) {
    return refuseDriver(ride, obstacle, { id, at, report: said });
  }
  // On the phone, a report whose answer was lost is both queued and on the server's copy.
  if (ride.reports.some((open) => open.id === id)) return { ride };
  if (ride.reports.length >= LIMITS.openReports) return refuse('not_allowed', 'reports.tooMany');

  const report = { id, ...said, at, status: ride.status };
  return {
    ride: withReports(ride, { reports: [...ride.reports, report], answers: unreadAnswersOf(ride) }),
    entry: { kind: 'reported', id, at, report },
  };
}

const unreadAnswersOf = (ride) => (awaitsDriver(ride) ? ride.answers : []);

/** The answers that still make sense for one of the ride's open reports. */
export function answersFor(ride, { kind, status: statusThen }) {
  if (kind === 'no_show' && isBeforeBoarding(ride)) {
    return ['keep_waiting', 'cancel_no_show', 'noted'];
  }
  if (kind === 'mistake' && ride.status === statusThen && stepBefore(statusThen)) {
    return ['step_back', 'noted'];
  }
  return ['noted'];
}

export const suggestsReassigning = (ride, { kind }) =>
  !isFinished(ride) && ['decline', 'late', 'breakdown'].includes(kind);

export function answerReport(ride, { reportId, answer, note }, context) {
  const { now } = context;
  const report = ride.reports.find(({ id }) => id === reportId);
  if (!report) return refuse('stale_version');
  if (!answersFor(ride, report).includes(answer))
    return refuse('not_allowed', 'errors.answerOutdated');

  const status = { cancel_no_show: 'cancelled', step_back: stepBefore(ride.status) }[answer];
  const said = { reportKind: report.kind, ...(note && { note }) };
  const after = withReports(status ? movedByOffice(ride, status, { now }) : ride, {
    reports: ride.reports.filter((open) => open !== report),
    answers: [...unreadAnswersOf(ride), { kind: answer, ...said, at: now }].slice(
      -LIMITS.openReports,
    ),
  });
  return officeChange(ride, after, { kind: 'answered', answer, ...said }, context);
}
