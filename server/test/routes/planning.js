import { inHours } from '../../../testing/firm.js';
import { forOffice, forOperators, forOwnOffice } from '../outcomes.js';

const CAR = { name: 'Car 4', plate: 'T100400C', vehicleType: 'SUV', seats: 6 };

const dayOff = ({ id }) => ({ memberId: id, from: inHours(48), to: inHours(72), note: 'Dentist' });

export default {
  'GET /cars': { outcomes: forOffice(200) },
  'GET /cars/:id': {
    outcomes: forOwnOffice(200),
    sample: async ({ operator }) => ({ params: { id: (await operator.post('/cars', CAR)).id } }),
  },
  'POST /cars': { outcomes: forOperators(201), sample: () => ({ body: CAR }) },
  'PATCH /cars/:id': {
    outcomes: { ...forOperators(200), outsider: 'not_found' },
    sample: async ({ operator }) => ({
      params: { id: (await operator.post('/cars', CAR)).id },
      body: { ...CAR, active: false },
    }),
  },
  'GET /time-off': {
    outcomes: forOffice(200),
    sample: () => ({ query: { from: '2030-06-01', to: '2030-06-30' } }),
  },
  'POST /time-off': {
    outcomes: { ...forOffice(201), outsider: 'invalid' },
    sample: ({ driver }) => ({ body: dayOff(driver) }),
  },
  'DELETE /time-off/:id': {
    outcomes: forOwnOffice(200),
    sample: async ({ operator, driver }) => ({
      params: { id: (await operator.post('/time-off', dayOff(driver))).id },
    }),
  },
  'GET /suggestions': {
    outcomes: forOffice(200),
    sample: () => ({ query: { date: '2030-06-20' } }),
  },
  'POST /cancellations': {
    outcomes: forOffice(200),
    async sample({ newRide }) {
      const { id, version } = await newRide();
      return { body: { cancellations: [{ reservationId: id, version }] } };
    },
  },
  'POST /assignments': {
    outcomes: forOffice(200),
    async sample({ newRide, otherDriver }) {
      const { id, version } = await newRide();
      return {
        body: {
          assignments: [{ reservationId: id, version, driverId: otherDriver.id, carId: null }],
        },
      };
    },
  },
};
