// `reports` are a ride's open reports and `answers` those that its driver is shown, oldest first.
// `report` and `answer` are the latest of each.
import { rankOf } from '../status.js';

const ABOUT_THE_PICKUP = ['no_show', 'late'];

function isOvertaken(report, { status }) {
  if (status === 'cancelled') return true;
  const isAboard = rankOf(status) >= rankOf('in_progress');
  return ABOUT_THE_PICKUP.includes(report.kind) && isAboard && status !== report.status;
}

/** The ride with these reports and answers, less the reports that its status has overtaken. */
export function withReports(ride, { reports = ride.reports, answers = ride.answers } = {}) {
  const open = reports.filter((report) => !isOvertaken(report, ride));
  return {
    ...ride,
    reports: open,
    report: open.at(-1) ?? null,
    answers,
    answer: answers.at(-1) ?? null,
  };
}

/** A new status outdates an answer, but not words from the office that have yet to be read. */
export const withoutSpentAnswers = (ride) =>
  withReports(ride, { answers: ride.answers.filter(({ note }) => note && !ride.seenAt) });
