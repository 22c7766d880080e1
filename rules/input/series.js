import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { FORM_FIELDS } from '../ride/fields.js';
import { WEEKDAYS } from '../ride/series.js';
import * as field from './fields.js';

const weekday = field.wholeNumber(1, WEEKDAYS.length, 'series.faults.weekdays');

export const seriesInput = v.object({
  repeat: v.nullish(
    v.object({
      weekdays: v.pipe(field.list(weekday, WEEKDAYS.length), v.nonEmpty('series.faults.weekdays')),
      until: field.day,
    }),
    null,
  ),
  cars: v.nullish(field.wholeNumber(1, LIMITS.carsAtOnce), 1),
});

export const followingInput = v.object({ following: v.nullish(v.boolean(), false) });

export const followingEditInput = v.object({
  ...followingInput.entries,
  changedEarlier: v.nullish(
    field.list(v.picklist(FORM_FIELDS, 'input.choice'), FORM_FIELDS.length),
    [],
  ),
});
