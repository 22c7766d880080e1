import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { optionalText } from './fields.js';

export const searchInput = v.object({ q: optionalText(LIMITS.query) });
