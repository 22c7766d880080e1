import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { wholeNumber } from './fields.js';
import { searchInput } from './search.js';

export const pageInput = v.object({
  limit: v.optional(wholeNumber(1, LIMITS.pageSize), 50),
  after: v.optional(wholeNumber(0, 2 ** 31, 'input.page'), 0),
});

export const searchPageInput = v.object({ ...pageInput.entries, ...searchInput.entries });
