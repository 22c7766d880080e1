// The calls that add to a ride's record, or correct it: times, late taps, stops and costs.
import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { COST_KINDS } from '../ride/costs.js';
import { STATUSES } from '../status.js';
import * as field from './fields.js';

const STOP_INDEXES = Array.from({ length: LIMITS.stops }, (_, index) => String(index));

const timesBy = (keys) =>
  v.optional(v.record(v.picklist(keys, 'input.choice'), v.nullable(field.instant)));

export const timesInput = v.pipe(
  v.object({
    version: field.version,
    leg: v.nullish(field.wholeNumber(0, Number.MAX_SAFE_INTEGER), null),
    statusTimes: timesBy(STATUSES),
    stopTimes: timesBy(STOP_INDEXES),
  }),
  v.forward(
    v.check(({ statusTimes, stopTimes }) => Boolean(statusTimes ?? stopTimes), 'input.required'),
    ['statusTimes'],
  ),
);

export const lateTapsInput = v.object({
  use: v.boolean(),
  memberId: v.nullish(field.id),
  version: v.nullish(field.version),
  seq: v.nullish(field.version),
});

const fromDevice = { id: v.nullish(field.id), at: v.nullish(field.instant) };

export const stopInput = v.object({
  ...fromDevice,
  index: field.wholeNumber(0, LIMITS.stops - 1),
  text: field.optionalText(LIMITS.address),
  reached: v.nullish(v.boolean(), true),
});

const cost = {
  kind: field.choice(COST_KINDS),
  amount: field.wholeNumber(1, LIMITS.costAmount),
  note: field.text(LIMITS.costNote),
};

export const costInput = v.object({
  ...fromDevice,
  ...cost,
  note: v.nullish(cost.note, ''),
  currency: v.nullish(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'rates.faults.currency'))),
});

export const costChangeInput = v.partial(v.object(cost));
