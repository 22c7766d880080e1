import * as v from 'valibot';
import { ROLES } from '../access.js';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';
import { idChange } from './planning.js';

const entries = {
  email: field.email,
  password: field.newPassword,
  displayName: field.requiredText(LIMITS.name),
  phone: v.nullable(field.phone, ''),
  role: field.choice(ROLES),
  drives: v.boolean(),
  carId: idChange,
};

export const newMemberInput = v.object({
  ...entries,
  password: v.nullish(entries.password),
  phone: v.optional(entries.phone, ''),
  drives: v.nullish(entries.drives, false),
});

export const memberChangeInput = v.partial(v.object({ ...entries, active: v.boolean() }));
