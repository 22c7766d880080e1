import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { wholeNumber } from './fields.js';

export const heldCopiesInput = v.object({ since: v.optional(v.string(), '') });

/** Without a `limit` the history comes whole. */
export const historyInput = v.object({
  limit: v.optional(wholeNumber(1, LIMITS.pageSize)),
  after: v.optional(wholeNumber(1, Number.MAX_SAFE_INTEGER, 'input.page')),
});
