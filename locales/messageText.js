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

const seriesText = ({ series }, t, formats) =>
  series &&
  t('messages.series', { count: series.count, when: formats.dateTime(series.lastPickupAt) });

const carText = (kind, { car }, t, formats) =>
  car &&
  ['on_the_way', 'arrived'].includes(kind) &&
  t('messages.car', { car: formats.value('car', car) });

export const detailsOf = (ride, t) =>
  LISTED_FIELDS.flatMap((field) =>
    [ride[field]]
      .flat()
      .filter(Boolean)
      .map((value) => `${capitalized(t(`ride.field.${field}`))}: ${value.text ?? value}`),
  ).join('\n');

/** One change in a message, where a time has nothing beside it to give its date. */
export const changeText = (field, from, to, t, formats) =>
  field === 'pickupAt'
    ? t('notices.fieldNow', { field: t('ride.field.pickupAt'), value: formats.dateTime(to) })
    : formats.news(field, from, to);

/** A message from the company: as a `text`, and as an `email` with its `subject`. */
export function signedMessage({ subject, text, email = text, details }, company, t) {
  const contact = company.dispatchPhone && t('messages.contact', { phone: company.dispatchPhone });
  return {
    text: [`${company.name}:`, text, contact].filter(Boolean).join(' '),
    subject: `${company.name}: ${subject}`,
    email: [email, details, contact, company.name].filter(Boolean).join('\n\n'),
  };
}

/** One kind of message to a ride's customer. */
export function messageText(kind, { entry, ride, company }, t, formats) {
  const context = kind === 'confirmed' ? ride.serviceType : ride.driverName && 'named';
  const when = formats.dateTime(ride.pickupAt);
  const changes = newsFor(CUSTOMER, entry.changes, ride).map((field) =>
    changeText(field, entry.changes[field].from, ride[field], t, formats),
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
  const news = [
    t(`messages.body.${kind}`, values),
    carText(kind, ride, t, formats),
    seriesText(entry, t, formats),
  ]
    .filter(Boolean)
    .join(' ');
  const subject = t(`messages.subject.${kind}`, values);
  return signedMessage({ subject, text: news, details: detailsOf(ride, t) }, company, t);
}
