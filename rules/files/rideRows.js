// From a row, as its cells by field, to the reservation form.
import { checkReservation } from '../input/reservation.js';
import { keyOf, readCount } from './cells.js';
import { fullName } from './peopleRows.js';
import { priceOf } from './prices.js';

const SERVICES = {
  airport: /airport|aeropuerto|arrival|departure/,
  hourly: /hour|hora|asdirected|charter/,
  shuttle: /shuttle|lanzadera|compartido/,
  tour: /tour|excursion/,
  point_to_point: /pointtopoint|p2p|ptp|transfer|oneway|puntoapunto|traslado/,
};
const OVER =
  /^(cancel|latecancel|anulad|void|noshow|complet|done|finished|closed|declined|rejected)/;

function addressOf(text = '', position = '') {
  const [lat = null, lng = null] = position.match(/-?[\d.]+(e-\d+)?/g)?.map(Number) ?? [];
  return { text, lat, lng };
}

function routeOf({ stop = [], ...row }) {
  const linesOf = (field) => row[field]?.[0].split('\n') ?? [];
  const positions = linesOf('stopsPosition');
  return {
    pickup: addressOf(row.pickup?.[0], row.pickupPosition?.[0]),
    stops: [...linesOf('stops'), ...stop]
      .map((text, index) => addressOf(text.trim(), positions[index]))
      .filter(({ text }) => text),
    dropoff: addressOf(row.dropoff?.[0], row.dropoffPosition?.[0]),
  };
}

/** Where a file names only the passenger, they are the customer. */
function peopleOf(cells) {
  const passengerName = fullName(
    cells.passengerName,
    cells.passengerFirstName,
    cells.passengerLastName,
  );
  const customerName = fullName(cells.customerName, cells.firstName, cells.lastName);
  return customerName
    ? { passengerName, customerName }
    : { customerName: passengerName, customerPhone: cells.customerPhone ?? cells.passengerPhone };
}

function serviceOf({ serviceType = '', flightNumber, dropoff }, duration, note) {
  const named = Object.keys(SERVICES).find((type) => SERVICES[type].test(keyOf(serviceType)));
  if (named) return named;
  note(serviceType ? 'otherService' : 'noService', serviceType);
  if (!dropoff && duration.minutes) return 'hourly';
  return flightNumber ? 'airport' : 'point_to_point';
}

/** Returns `find(text)`: the value of the one `{value, names}` choice that has that name. */
function finderOf(choices) {
  const byName = new Map();
  for (const { value, names } of choices) {
    for (const key of new Set(names.filter(Boolean).map(keyOf)))
      byName.set(key, byName.has(key) ? null : value);
  }
  return (text) => byName.get(keyOf(text));
}

/**
 * Returns `read(row, note)`, which gives `{value, price}`, `{faults}`, or nothing for a ride that is over.
 * It calls `note(name, text)` for whatever it had to decide. `facts.choices` has each list's choices.
 */
export function createRideReader(facts, timesOf) {
  const finders = Object.entries(facts.choices).map(([name, choices]) => [name, finderOf(choices)]);

  function chosenIn(cells, note) {
    const chosen = {};
    for (const [name, find] of finders.filter(([name]) => cells[name])) {
      // The form takes any vehicle type, but only a driver or car that exists.
      chosen[name] = find(cells[name]) ?? (name === 'vehicleType' ? cells[name] : null);
      if (!find(cells[name])) note(`unknown.${name}`, cells[name]);
    }
    return chosen;
  }

  return function read(row, note) {
    const cells = {};
    for (const [field, texts] of Object.entries(row)) cells[field] = texts.join('\n');
    if (OVER.test(keyOf(cells.status ?? ''))) return note('over', cells.status);

    const { start, duration } = timesOf(row, note);
    const { price, fault: priceFault } = priceOf(cells, facts);
    if (!cells.passengerCount) note('onePassenger');
    if (price && !cells.currency) note('currency', price.currency);

    // A plain field's column has the field's own name.
    const form = Object.assign({ ...cells }, peopleOf(cells), routeOf(row), chosenIn(cells, note), {
      pickupAt: start.instant,
      durationMin: duration.minutes,
      serviceType: serviceOf(cells, duration, note),
      passengerCount: readCount(cells.passengerCount ?? '1'),
      bags: readCount(cells.bags ?? ''),
    });
    const { value, refusal } = checkReservation(form, facts);
    const own = Object.entries({
      pickupAt: start.fault,
      durationMin: duration.fault,
      price: priceFault,
    });
    const faults = { ...refusal?.fields, ...Object.fromEntries(own.filter(([, fault]) => fault)) };
    return Object.keys(faults).length > 0 ? { faults } : { value, price };
  };
}
