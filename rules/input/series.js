import * as v from 'valibot';
import { LIMITS } from '../limits.js';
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
