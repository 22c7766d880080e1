import { refuse } from '../refusal.js';
import { isFinished, rankOf, stepBefore } from '../status.js';
import { officeChange } from './office.js';
import { movedByOffice } from './steps.js';
import { obstacleFor, refuseDriver } from './taps.js';

export const REPORT_KINDS = ['no_show', 'late', 'breakdown', 'mistake'];

/** The office may also answer by reassigning, since a change of driver closes the report. */
export const ANSWERS = ['keep_waiting', 'cancel_no_show', 'step_back', 'noted'];

export function openReport(ride, { id, kind, note, at }, { by }) {
  const obstacle = obstacleFor(by, ride);
  const undoesCompleted = obstacle === 'completed' && kind === 'mistake';
  if (obstacle && !undoesCompleted) {
    return refuseDriver(ride, obstacle, { id, at, report: { kind, note } });
  }
  const report = { id, kind, note, at, status: ride.status };
  return { ride: { ...ride, report, answer: null }, entry: { kind: 'reported', id, at, report } };
}

/** The answers that still make sense for the ride's open report. */
export function answersFor(ride) {
  const { kind, status: statusThen } = ride.report;
  if (kind === 'no_show' && rankOf(ride.status) < rankOf('in_progress')) {
    return ['keep_waiting', 'cancel_no_show', 'noted'];
  }
  if (kind === 'mistake' && ride.status === statusThen && stepBefore(statusThen)) {
    return ['step_back', 'noted'];
  }
  return ['noted'];
}

export const suggestsReassigning = (ride) =>
  !isFinished(ride) && ['late', 'breakdown'].includes(ride.report.kind);

export function answerReport(ride, { reportId, answer }, context) {
  const { now } = context;
  if (ride.report?.id !== reportId) return refuse('stale_version');
  if (!answersFor(ride).includes(answer)) return refuse('not_allowed', 'errors.answerOutdated');

  const status = { cancel_no_show: 'cancelled', step_back: stepBefore(ride.status) }[answer];
  const moved = status ? movedByOffice(ride, status, { at: now, now }) : ride;
  const after = {
    ...moved,
    report: null,
    answer: { kind: answer, reportKind: ride.report.kind, at: now },
  };
  return officeChange(ride, after, { kind: 'answered', answer }, context);
}
