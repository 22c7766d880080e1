import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** Tokens are random and long, so a plain hash keeps a stolen database from giving them away. */
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');
