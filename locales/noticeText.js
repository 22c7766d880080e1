import { onlyTripOf } from '../rules/notices.js';
import { DRIVER } from '../rules/ride/fields.js';
import { newsFor } from '../rules/ride/readers.js';
import { line } from './formats.js';
import { answerNews, reportName } from './reportText.js';

const phrasesByTranslator = new WeakMap();

/** A catalogue's text, looked up once for each fixed-language `t`: these are read for every tap. */
function phrase(t, key) {
  if (!phrasesByTranslator.has(t)) phrasesByTranslator.set(t, {});
  return (phrasesByTranslator.get(t)[key] ??= t(key, { skipInterpolation: true }));
}

const tripLabel = ({ trip }, t) =>
  line(phrase(t, 'ride.trip').replace('{{number}}', trip.number), trip.passengerName);

function changed(entry, t, formats) {
  const news = newsFor(DRIVER, entry.changes).map((field) => {
    const { from, to } = entry.changes[field];
    return formats.news(field, from, to);
  });
  const title = entry.answer
    ? answerNews(entry.answer, entry.reportKind, t)
    : t('notices.changed', { change: news.shift() });
  return { title, body: line(entry.note, tripLabel(entry, t), ...news) };
}

const withPickupTime = (key) => (entry, t, formats) => ({
  title: t(key, { when: formats.dateTime(entry.trip.pickupAt) }),
  body: line(
    tripLabel(entry, t),
    entry.answer && answerNews(entry.answer, entry.reportKind, t),
    entry.note,
  ),
});

/** "3 new trips, 1 trip cancelled", for the number of trips with each kind of news. */
export const countsText = (counts, t) =>
  Object.entries(counts)
    .map(([kind, count]) => t(`notices.lot.${kind}`, { count }))
    .join(', ');

const WRITERS = {
  changed,
  lot: (entry, t, formats) => ({
    title: countsText(entry.counts, t),
    body: t(onlyTripOf(entry) ? 'notices.lot.only' : 'notices.lot.first', {
      when: formats.dateTime(entry.trip.pickupAt),
    }),
  }),
  assigned: withPickupTime('notices.assigned'),
  cancelled: withPickupTime('notices.cancelled'),
  booked: withPickupTime('notices.booked'),
  // As the driver last had the trip, since what became of it is no longer theirs to know.
  unassigned: ({ trip, changes }, t, formats) => ({
    title: t('ride.noLongerYours', { number: trip.number }),
    body: line(formats.dateTime(changes.pickupAt?.from ?? trip.pickupAt), t('notices.unassigned')),
  }),
  status: (entry, t) => ({
    title: `${entry.byName}: ${phrase(t, `ride.status.${entry.status}`)}`,
    body: tripLabel(entry, t),
  }),
  lateTaps: (entry, t) => ({
    title: t(entry.attempt.cost ? 'times.late.costNotice' : 'times.late.notice', {
      name: entry.byName,
    }),
    body: line(tripLabel(entry, t), t('times.late.noticeHint')),
  }),
  report: (entry, t, formats) => ({
    title: `${entry.byName}: ${reportName(entry.report, t, formats)}`,
    body: line(tripLabel(entry, t), entry.report.note),
  }),
};

/** The `{title, body}` of one kind of notice about a log entry. */
export const noticeText = (kind, entry, t, formats) => WRITERS[kind](entry, t, formats);

/** The `{title, body}` that stands for the status notices held back in a burst. */
export const burstText = ({ count }, t) => ({
  title: t('notices.burst', { count }),
  body: t('notices.burstHint'),
});
