import { line } from './formats.js';

/** "Running late · 10 min" */
export const reportName = ({ kind, minutes }, t, formats) =>
  line(t(`ride.report.${kind}`), minutes && formats.duration(minutes));

/** What the office chose, as its button says it. */
export const answerName = (answer, reportKind, t) =>
  t(`reports.answer.${answer}`, { context: reportKind });

/** The same, as the driver is told it. */
export const answerNews = (answer, reportKind, t) =>
  t(`reports.answered.${answer}`, { context: reportKind });
