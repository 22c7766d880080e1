import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

const PLANNING_LIMITS = {
  carName: 60,
  plate: 20,
  seats: 100,
  note: 200,
  assignments: 10_000,
};

const idOrBlank = field.orBlank(field.id);

/** Left out, it stays as it is. Null or blank clears it. */
export const idChange = v.optional(v.pipe(v.unknown(), idOrBlank));

const car = {
  name: field.requiredText(PLANNING_LIMITS.carName),
  plate: v.nullable(field.text(PLANNING_LIMITS.plate), ''),
  vehicleType: field.requiredText(LIMITS.vehicleType),
  seats: field.wholeNumber(1, PLANNING_LIMITS.seats),
};

export const newCarInput = v.object({
  ...car,
  id: v.nullish(field.uuid),
  plate: v.optional(car.plate, ''),
});

export const carChangeInput = v.partial(v.object({ ...car, active: v.boolean() }));

export const timeOffInput = v.pipe(
  v.object({
    id: v.nullish(field.uuid),
    memberId: idOrBlank,
    carId: idOrBlank,
    from: field.instant,
    to: field.instant,
    note: field.optionalText(PLANNING_LIMITS.note),
  }),
  v.forward(
    v.check(({ memberId, carId }) => !memberId !== !carId, 'planning.input.driverOrCar'),
    ['memberId'],
  ),
  v.forward(
    v.check(({ from, to }) => from < to, 'planning.input.endsFirst'),
    ['to'],
  ),
);

export const timeOffListInput = v.object({
  from: v.optional(field.day),
  to: v.optional(field.day),
});

export const suggestionsInput = v.object({ date: field.day });

const forEachRide = (entries) =>
  field.list(
    v.object({ reservationId: field.id, version: field.version, ...entries }),
    PLANNING_LIMITS.assignments,
  );

export const assignmentsInput = v.object({
  assignments: forEachRide({ driverId: idChange, carId: idChange }),
});

export const cancellationsInput = v.object({ cancellations: forEachRide() });
