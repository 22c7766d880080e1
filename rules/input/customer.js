import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

const entries = {
  name: field.requiredText(LIMITS.name),
  phone: v.nullable(field.phone, ''),
  email: v.nullable(field.emailOrBlank, ''),
  notes: v.nullable(field.text(LIMITS.notes), ''),
  optedOut: v.boolean(),
};

export const BLANK_CUSTOMER = {
  name: '',
  phone: '',
  email: '',
  emailFromVisitor: false,
  notes: '',
  optedOut: false,
};

export const customerChangeInput = v.partial(v.object(entries));

export const newCustomerInput = v.object({
  ...customerChangeInput.entries,
  id: v.nullish(field.uuid),
  name: entries.name,
});

const ignoredIfFaulty = (schema, blank) => v.fallback(v.optional(schema, blank), blank);

/** The suggestion that was picked in the ride's form, or the ride that it was copied from. */
export const pickInput = v.object({
  customerId: ignoredIfFaulty(field.uuid),
  copiedFrom: ignoredIfFaulty(field.wholeNumber(1, 2 ** 31 - 1)),
});

/** The customer's fields of a ride's form, which may be half typed. */
export const matchInput = v.object({
  ...pickInput.entries,
  reservationId: v.optional(field.uuid),
  name: ignoredIfFaulty(field.text(LIMITS.name), ''),
  phone: ignoredIfFaulty(field.phone, ''),
  email: ignoredIfFaulty(field.emailOrBlank, ''),
});

export const mergeInput = v.object({ duplicateId: field.uuid });
