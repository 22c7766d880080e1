import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

// Looser than a new login's email, so that a mistyped one is just a wrong sign-in.
const typedEmail = v.pipe(field.requiredText(LIMITS.email), v.toLowerCase(), v.normalize('NFC'));

export const signInInput = v.object({ email: typedEmail, password: field.password });

export const refreshInput = v.object({ refreshToken: field.token });

export const forgotInput = v.object({ email: field.email });

export const linkInput = v.object({ token: field.token });

export const resetInput = v.object({ token: field.token, password: field.newPassword });

export const passwordChangeInput = v.object({
  currentPassword: field.password,
  password: field.newPassword,
});
