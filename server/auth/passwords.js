import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password) => hash(password);

/** Takes as long without a hash as with one, so that timing doesn't tell which emails exist. */
export async function passwordMatches(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
