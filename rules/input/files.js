import * as v from 'valibot';
import { doubledField, IMPORT_FIELDS } from '../files/columns.js';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

const flag = v.optional(
  v.pipe(
    field.choice(['true', 'false']),
    v.transform((value) => value === 'true'),
  ),
);

export const importInput = (kind) =>
  v.object({
    preview: flag,
    progress: flag,
    dayFirst: flag,
    columns: v.optional(
      v.pipe(
        v.string(),
        v.transform((value) => value.split(',').map((name) => name.trim().replace(/^-$/, ''))),
        field.list(v.picklist(['', ...IMPORT_FIELDS[kind]], 'input.choice'), LIMITS.importColumns),
        v.check((fields) => !doubledField(fields), 'files.refused.doubled'),
      ),
    ),
  });
