import { CUSTOMER } from '../rules/ride/fields.js';
import { newsFor } from '../rules/ride/readers.js';

const LISTED_FIELDS = [
  'passengerName',
  'pickup',
  'stops',
  'dropoff',
  'flightNumber',
  'vehicleType',
];

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

/** Which of a kind's wordings fits the ride, and the changed fields that it names. */
function variantOf(kind, entry, ride) {
  if (kind === 'confirmed') return { context: ride.serviceType, fields: [] };
  if (kind !== 'unseen') {
    return { context: ride.driverName && 'named', fields: newsFor(CUSTOMER, entry.changes, ride) };
  }
  const fields = Object.keys(ride.unseenChanges);
  const context = fields.length > 0 ? 'changed' : undefined;
  return { context: ride.status === 'cancelled' ? 'cancelled' : context, fields };
}

const seriesText = ({ series }, t, formats) =>
  series &&
  t('messages.series', { count: series.count, when: formats.dateTime(series.lastPickupAt) });

const detailsOf = (ride, t) =>
  LISTED_FIELDS.flatMap((field) =>
    [ride[field]]
      .flat()
      .filter(Boolean)
      .map((value) => `${capitalized(t(`ride.field.${field}`))}: ${value.text ?? value}`),
  );

/** One kind of message about a ride: as a `text`, and as an `email` with its `subject`. */
export function messageText(kind, { entry, ride, company }, t, formats) {
  const { context, fields } = variantOf(kind, entry, ride);
  const when = formats.dateTime(ride.pickupAt);
  const earlier = (field) =>
    kind === 'unseen' ? ride.unseenChanges[field] : entry.changes[field].from;
  const changes = fields.map((field) =>
    field === 'pickupAt'
      ? t('notices.fieldNow', { field: t('ride.field.pickupAt'), value: when })
      : formats.news(field, earlier(field), ride[field]),
  );
  const values = {
    context,
    when,
    whenBefore: formats.dateTime(entry.changes?.pickupAt?.from ?? ride.pickupAt),
    duration: formats.duration(ride.durationMin),
    number: ride.number,
    driver: ride.driverName,
    pickup: formats.value('pickup', ride.handoverAddress ?? ride.pickup),
    changes: changes.join('; '),
  };
  const news = [t(`messages.body.${kind}`, values), seriesText(entry, t, formats)]
    .filter(Boolean)
    .join(' ');
  const contact = company.dispatchPhone && t('messages.contact', { phone: company.dispatchPhone });
  return {
    text: [`${company.name}:`, news, contact].filter(Boolean).join(' '),
    subject: `${company.name}: ${t(`messages.subject.${kind}`, values)}`,
    email: [news, detailsOf(ride, t).join('\n'), contact, company.name]
      .filter(Boolean)
      .join('\n\n'),
  };
}
