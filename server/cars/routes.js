import { randomUUID } from 'node:crypto';
import { carChangeInput, newCarInput } from '../../rules/input/planning.js';
import { refuse } from '../../rules/refusal.js';
import { fold } from '../../rules/text.js';
import { needs } from '../http/guard.js';
import { accepted, parse } from '../http/refusals.js';
import { madeBy } from '../log/entries.js';
import { findCar, listCars, storeCar } from '../rows/cars.js';
import { updateCarsOfRides } from './rideCars.js';

async function saveCar({ db, company, append }, by, details) {
  // "suv" is the company's "SUV", or the car would be the wrong type for every ride.
  const known = company.vehicleTypes.find((type) => fold(type) === fold(details.vehicleType));
  const car = { ...details, vehicleType: known ?? details.vehicleType };
  await storeCar(db, company.id, car);
  if (!car.active) {
    await db
      .updateTable('members')
      .set({ carId: null })
      .where('companyId', '=', company.id)
      .where('carId', '=', car.id)
      .execute();
  }
  await append({ kind: 'team', ...madeBy(by) });
  return car;
}

export default async function carRoutes(app, services) {
  const { db, log } = services;

  async function write({ member, company }, work) {
    const { car, isNew } = accepted(await log.write(company.id, work));
    // Finding a car's rides reads every open one.
    if (!isNew) await updateCarsOfRides(services, member, { carId: car.id });
    return car;
  }

  app.get('/cars', needs('readTeam'), async ({ caller }) => ({
    cars: await listCars(db, caller.company.id),
  }));

  app.get('/cars/:id', needs('readTeam'), async ({ caller, params }) =>
    accepted((await findCar(db, caller.company.id, params.id)) ?? refuse('not_found')),
  );

  // A repeat of an `id` corrects that car, so a lost answer never makes two.
  app.post('/cars', needs('manageCompany'), async ({ caller, body }, reply) => {
    const { id, ...details } = parse(newCarInput, body);
    const car = { id: id ?? randomUUID(), ...details, active: true };
    const save = async (transaction) => ({
      isNew: !(await findCar(transaction.db, caller.company.id, car.id)),
      car: await saveCar(transaction, caller.member, car),
    });
    return reply.code(201).send(await write(caller, save));
  });

  app.patch('/cars/:id', needs('manageCompany'), ({ caller, params, body }) => {
    const changes = parse(carChangeInput, body);
    return write(caller, async (transaction) => {
      const car = await findCar(transaction.db, caller.company.id, params.id);
      return car
        ? { car: await saveCar(transaction, caller.member, { ...car, ...changes }) }
        : refuse('not_found');
    });
  });
}
