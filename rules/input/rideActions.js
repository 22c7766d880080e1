import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { ANSWERS, REPORT_KINDS } from '../ride/reports.js';
import { STATUSES } from '../status.js';
import * as field from './fields.js';
import { followingInput } from './series.js';

const status = field.choice(STATUSES);

export const newRideInput = v.object({ id: v.nullish(field.uuid) });

export const editInput = v.object({
  version: field.version,
  keepSign: v.nullish(v.boolean(), false),
  handoverAddress: v.nullish(field.address),
});

export const statusInput = v.object({
  status,
  id: v.nullish(field.id),
  at: v.nullish(field.instant),
  location: v.nullish(field.position, null),
  asDriver: v.nullish(v.boolean(), false),
  ...followingInput.entries,
  version: v.nullish(field.version, null),
});

export const seenInput = v.object({
  version: field.version,
  at: v.nullish(field.instant),
  lost: v.nullish(v.boolean()),
});

export const toldInput = v.object({ memberId: field.id, version: v.nullish(field.version) });

export const reportInput = v.pipe(
  v.object({
    id: v.nullish(field.id),
    kind: field.choice(REPORT_KINDS),
    note: field.optionalText(LIMITS.reportNote),
    minutes: v.nullish(field.wholeNumber(1, LIMITS.minutesLate)),
    at: v.nullish(field.instant),
  }),
  v.forward(
    v.check(({ kind, note }) => kind !== 'other' || note !== '', 'input.required'),
    ['note'],
  ),
);

export const answerInput = v.object({
  reportId: field.id,
  answer: field.choice(ANSWERS),
  note: field.optionalText(LIMITS.reportNote),
});

export const rideListInput = v.object({
  date: v.optional(field.day),
  from: v.optional(field.day),
  to: v.optional(field.day),
  status: v.optional(
    v.pipe(
      v.string(),
      v.transform((value) => value.split(',')),
      field.list(status, STATUSES.length),
    ),
  ),
  open: v.optional(field.choice(['true'])),
  overlapping: v.optional(field.choice(['true'])),
  driverId: v.optional(field.id),
  q: field.optionalText(LIMITS.query),
  order: v.optional(field.choice(['asc', 'desc']), 'asc'),
  limit: v.optional(field.wholeNumber(1, LIMITS.pageSize), 200),
  after: v.optional(field.id),
});
