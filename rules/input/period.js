import * as v from 'valibot';
import * as field from './fields.js';

/** From one day to another, inclusive. Either may be left open. */
export const periodInput = v.pipe(
  v.object({ from: field.orBlank(field.day), to: field.orBlank(field.day) }),
  v.forward(
    v.check(({ from, to }) => !from || !to || from <= to, 'files.export.backwards'),
    ['to'],
  ),
);
