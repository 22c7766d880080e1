import * as v from 'valibot';
import * as field from './fields.js';

// Looser than a new login's email, so that a mistyped one is just a wrong sign-in.
const email = v.pipe(field.typedEmail, v.nonEmpty('input.required'));

export const MOST_DEVICE_TOKENS = 100;

export const signInInput = v.object({
  email,
  password: field.password,
  deviceTokens: v.nullish(field.list(field.token, MOST_DEVICE_TOKENS), []),
});

export const refreshInput = v.object({ refreshToken: field.token });

export const forgotInput = v.object({ email: field.email });

export const linkInput = v.object({ token: field.token });

export const resetInput = v.object({ token: field.token, password: field.newPassword });

export const passwordChangeInput = v.object({
  currentPassword: field.password,
  password: field.newPassword,
});
