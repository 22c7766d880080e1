import { may } from '../../rules/access.js';
import { marksOf, pairWithStored } from '../../rules/files/alreadyThere.js';
import { addDays, dayOf } from '../../rules/time.js';
import { everyRide } from '../reservations/everyRide.js';
import { createRide } from '../reservations/forms.js';
import { listCars } from '../rows/cars.js';
import { listMembers } from '../rows/members.js';
import { expectRide } from '../rows/rides.js';

export const rideImport = {
  async choices(db, company) {
    const drivers = (await listMembers(db, company.id)).filter((member) => may(member, 'drive'));
    const cars = (await listCars(db, company.id)).filter(({ active }) => active);
    return {
      driverId: drivers.map(({ id, displayName, email }) => ({
        value: id,
        names: [displayName, email],
      })),
      carId: cars.map(({ id, name, plate }) => ({ value: id, names: [name, plate] })),
      vehicleType: company.vehicleTypes.map((type) => ({ value: type, names: [type] })),
    };
  },

  async compare(records, { db, caller, now }) {
    // The form takes no ride from before yesterday.
    const from = addDays(dayOf(now, caller.company.timezone), -2);
    const stored = [];
    for await (const rides of everyRide(db, caller, { from })) {
      for (const { id, number, imported, ...ride } of rides)
        stored.push({ id, number, imported, ...marksOf(ride) });
    }
    for (const [record, { booking, number }] of pairWithStored(records, stored)) {
      if (record.booking === booking) record.isThere = true;
      else record.faults = { reference: { key: 'files.problem.differs', params: { number } } };
    }
  },

  expect: ({ db, company }, { id }) => expectRide(db, company.id, id),

  save: (transaction, by, { id, value, price }) =>
    createRide(transaction, by, { id, imported: true }, { ...value, price }),
};
