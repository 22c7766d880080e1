import { changesOf } from '../rules/ride/seen.js';
import { byPickup } from '../rules/trips.js';
import { changeText, detailsOf, signedMessage } from './messageText.js';
import { countsText } from './noticeText.js';
import { answerNews } from './reportText.js';

const MOST_LISTED = { text: 3, email: 50 };

function lineOf({ kind, trip }, t, formats) {
  const earlier = kind === 'changed' ? changesOf(trip) : {};
  const changes = Object.entries(earlier).map(([field, from]) =>
    changeText(field, from, trip[field], t, formats),
  );
  const answers = (trip.answers ?? []).flatMap(({ kind: answer, reportKind, note }) => [
    `${answerNews(answer, reportKind, t)}.`,
    note && `"${note}"`,
  ]);
  const news = t(`messages.toDriver.${kind}`, {
    context: changes.length === 0 ? 'answered' : undefined,
    number: trip.number,
    when: formats.dateTime(earlier.pickupAt ?? trip.pickupAt),
    passenger: trip.passengerName,
    pickup: trip.pickup && formats.value('pickup', trip.handoverAddress ?? trip.pickup),
    changes: changes.join('; '),
  });
  return [news, ...answers].filter(Boolean).join(' ');
}

// What undoes a driver's plans comes before what adds to them.
const byWeight = (a, b) =>
  (a.kind === 'assigned') - (b.kind === 'assigned') || byPickup(a.trip, b.trip);

/** A list of `unseenNewsOf` as a `text`, and as an `email` with its `subject`. */
export function driverMessageText(news, { company, linkTo }, t, formats) {
  const counts = {};
  for (const { kind } of news) counts[kind] = (counts[kind] ?? 0) + 1;
  const subject = countsText(counts, t);
  const only = news.length === 1 && news[0].kind !== 'unassigned' && news[0].trip;
  const link = linkTo(only ? `/app/trip/${only.id}` : '/app/trips');

  const listing = (most) =>
    [
      news.length > 1 && `${subject}.`,
      ...[...news]
        .sort(byWeight)
        .slice(0, most)
        .map((item) => lineOf(item, t, formats)),
      news.length > most && t('messages.toDriver.more', { number: news.length - most }),
      t('messages.toDriver.open', { link, context: link ? undefined : 'unlinked' }),
    ]
      .filter(Boolean)
      .join('\n');
  const details = only && detailsOf(only, t);
  const [text, email] = [listing(MOST_LISTED.text), listing(MOST_LISTED.email)];
  return signedMessage({ subject, text, email, details }, company, t);
}
