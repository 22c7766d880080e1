// Saving the reservation form, new or edited. Each function runs inside `log.write`.
import { ridePriceInput } from '../../rules/input/billing.js';
import { check } from '../../rules/input/check.js';
import { checkReservation } from '../../rules/input/reservation.js';
import { editInput } from '../../rules/input/rideActions.js';
import { refuse } from '../../rules/refusal.js';
import { refuseErased } from '../../rules/ride/erasing.js';
import { bookRide, editRide } from '../../rules/ride/office.js';
import { fileUnderCustomer } from '../customers/filing.js';
import { recordChange } from '../log/rideChanges.js';
import { lastNumber } from '../rows/numbers.js';
import { notePricedFor, storePrice } from '../rows/prices.js';
import { findRide } from '../rows/rides.js';
import { indexWords } from '../rows/searchWords.js';
import { readDriverAndCar } from './driverAndCar.js';

const FIRST_NUMBER = 1001;

async function readForm(transaction, input, saved) {
  const { now } = transaction;
  const { value: form, refusal } = checkReservation(input, { now: Date.parse(now), saved });
  if (refusal) return { refusal };
  const price = check(ridePriceInput, input);
  if (price.refusal) return price;
  const chosen = await readDriverAndCar(transaction, form, saved);
  return chosen.refusal ? chosen : { form: { ...form, ...chosen.fields } };
}

/** Stores the `price` that came with a form, if one did. */
export function priceRide({ db, company }, ride, input) {
  const { price } = check(ridePriceInput, input).value;
  if (!price) return;
  storePrice(db, ride, {
    ...price,
    currency: price.currency ?? company.currency,
    route: null,
  });
}

async function recordForm(transaction, by, before, change, input) {
  await fileUnderCustomer(transaction, before, change.ride, input);
  if (before) await notePricedFor(transaction.db, before, change.ride);
  priceRide(transaction, change.ride, input);
  const words = await indexWords(transaction, before, change.ride);
  return recordChange(transaction, by, before, change, words);
}

/**
 * A repeat of an `id` changes nothing. `marks` are fields that the server sets, such as
 * `bookedOnline`. For a visitor's booking `by` has a null id and name.
 */
export async function createRide(transaction, by, { id, ...marks }, input) {
  const { db, company, now } = transaction;
  const existing = await findRide(db, company.id, id);
  if (existing) return { ride: existing, repeated: true };

  const { form, refusal } = await readForm(transaction, input);
  if (refusal) return { refusal };
  const last = await lastNumber(db, company.id, 'reservations');
  const identity = {
    id,
    companyId: company.id,
    number: last ? last + 1 : FIRST_NUMBER,
    ...marks,
  };
  return recordForm(transaction, by, null, bookRide(form, identity, { by, now }), input);
}

export async function updateRide(transaction, by, id, input) {
  const { db, company, now } = transaction;
  const ride = await findRide(db, company.id, id);
  if (!ride) return refuse('not_found');
  if (ride.erasedAt) return refuseErased();
  const edit = check(editInput, input);
  if (edit.refusal) return edit;
  if (edit.value.version !== ride.version) return refuse('stale_version');

  const { form, refusal } = await readForm(transaction, input, ride);
  if (refusal) return { refusal };
  const { handoverAddress, keepSign } = edit.value;
  const change = editRide(ride, { ...form, handoverAddress, keepSign }, { by, now });
  return recordForm(transaction, by, ride, change, input);
}
