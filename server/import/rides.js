import { may } from '../../rules/access.js';
import { contactOf, customerNameKey } from '../../rules/customer/contact.js';
import { addressPartsOf } from '../../rules/customer/whoseRide.js';
import { marksOf, pairWithStored } from '../../rules/files/alreadyThere.js';
import { addDays, dayOf } from '../../rules/time.js';
import { everyRide } from '../reservations/everyRide.js';
import { createRide } from '../reservations/forms.js';
import { listCars } from '../rows/cars.js';
import { listMembers } from '../rows/members.js';
import { expectRide, findRide } from '../rows/rides.js';

/** A name that several profiles have would otherwise make a new customer of every row. */
function linkBareNames(records) {
  const firstIds = new Map();
  for (const record of records) {
    const contact = contactOf(record.value);
    if (addressPartsOf(contact).length > 0) continue;
    const name = customerNameKey(contact.name);
    record.namesakeId = firstIds.get(name);
    if (!record.namesakeId) firstIds.set(name, record.id);
  }
}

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
    linkBareNames(records);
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

  async save(transaction, by, { id, value, price, namesakeId }) {
    const first =
      namesakeId && (await findRide(transaction.db, transaction.company.id, namesakeId));
    return createRide(
      transaction,
      by,
      { id, imported: true },
      { ...value, price, copiedFrom: first?.number },
    );
  },
};
