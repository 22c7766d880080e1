import { prepared } from '../db/prepared.js';

const carsOf = (db, companyId) =>
  db
    .selectFrom('cars')
    .select(['id', 'name', 'plate', 'vehicleType', 'seats', 'active'])
    .where('companyId', '=', companyId);

const carFrom = (row) => ({ ...row, active: Boolean(row.active) });

// "Car 2" comes before "Car 10".
const { compare } = new Intl.Collator('en', { numeric: true });

export async function listCars(db, companyId) {
  const cars = (await carsOf(db, companyId).execute()).map(carFrom);
  return cars.sort((a, b) => compare(a.name, b.name) || compare(a.id, b.id));
}

const selectCar = prepared((db, $) => carsOf(db, $.companyId).where('id', '=', $.id));

export async function findCar(db, companyId, id) {
  const [row] = await selectCar(db, { companyId, id });
  return row && carFrom(row);
}

export function storeCar(db, companyId, car) {
  const row = { ...car, companyId, active: Number(car.active) };
  return db
    .insertInto('cars')
    .values(row)
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(row))
    .execute();
}
