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
