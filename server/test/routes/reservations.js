import { randomUUID } from 'node:crypto';
import { inHours, rideForm } from '../../../testing/firm.js';
import { forMembers, forOffice } from '../outcomes.js';

const forItsOffice = { ...forOffice(200), outsider: 'not_found' };
const forItsOfficeAndDriver = { ...forItsOffice, driver: 200 };
const forItsDriver = { ...forMembers('forbidden'), driver: 200, outsider: 'not_found' };

const onNewRide = (body) => async (cast) => {
  const ride = await cast.newRide();
  return { params: { id: ride.id }, body: await body?.(ride, cast) };
};

const fullForm = ({ driver }) =>
  rideForm({
    stops: [{ text: '1 Wall St', lat: 40.7, lng: -74 }],
    flightNumber: 'BA 117',
    passengerPhone: '212 555 0177',
    passengerNotes: 'Two bags',
    customerEmail: 'travel@example.com',
    signText: 'Ms Okafor',
    durationMin: 90,
    driverId: driver.id,
  });

const report = () => ({ id: randomUUID(), kind: 'late', note: 'Tunnel closed', at: inHours(0) });

const cost = () => ({
  id: randomUUID(),
  at: inHours(0),
  kind: 'toll',
  amount: 1119,
  currency: 'USD',
  note: 'Midtown Tunnel',
});

const onNewCost =
  (body) =>
  async ({ newRide, driver }) => {
    const { id, costs } = await driver.post(`/reservations/${(await newRide()).id}/costs`, cost());
    return { params: { id, costId: costs[0].id }, body };
  };

export default {
  'GET /reservations': {
    outcomes: forMembers(200),
    async sample({ newRide, driver }) {
      await newRide();
      const days = { from: '2020-01-01', to: '2099-12-31', after: '2020-01-01T00:00:00.000Z_1' };
      return { query: { ...days, status: 'assigned', driverId: driver.id, q: 'amara', limit: 5 } };
    },
  },
  'POST /reservations': {
    // The outsider can't book this company's driver.
    outcomes: { ...forOffice(201), outsider: 'invalid' },
    sample: (cast) => ({ body: { ...fullForm(cast), id: randomUUID() } }),
  },
  'GET /reservations/:id': { outcomes: forItsOfficeAndDriver, sample: onNewRide() },
  'GET /reservations/:id/events': { outcomes: forItsOfficeAndDriver, sample: onNewRide() },
  'GET /reservations/:id/history': { outcomes: forItsOffice, sample: onNewRide() },
  'PUT /reservations/:id': {
    outcomes: forItsOffice,
    sample: onNewRide(({ version }, cast) => ({ ...fullForm(cast), version })),
  },
  'POST /reservations/:id/status': {
    outcomes: forItsOfficeAndDriver,
    sample: onNewRide(({ version }) => ({
      id: randomUUID(),
      status: 'on_the_way',
      at: inHours(0),
      location: { lat: 40.6, lng: -73.8 },
      asDriver: false,
      version,
    })),
  },
  'POST /reservations/:id/seen': {
    outcomes: { ...forItsDriver, formerDriver: 200 },
    sample: onNewRide(({ version }) => ({ version, at: inHours(0) })),
  },
  'POST /reservations/:id/report': { outcomes: forItsDriver, sample: onNewRide(report) },
  'PUT /reservations/:id/times': {
    outcomes: forItsOffice,
    sample: onNewRide(({ version }) => ({ version, statusTimes: { assigned: inHours(-1) } })),
  },
  'POST /reservations/:id/late-taps': {
    outcomes: forItsOffice,
    sample: onNewRide(async ({ id, version }, { driver }) => {
      await driver.call('POST', `/reservations/${id}/status`, { status: 'in_progress' });
      return { use: true, memberId: driver.id, version };
    }),
  },
  'POST /reservations/:id/stops': {
    outcomes: forItsDriver,
    sample: onNewRide(async (ride, { operator }) => {
      await operator.edit(ride, { stops: ['1 Wall St'] });
      return { id: randomUUID(), at: inHours(0), index: 0, text: '1 Wall St', reached: true };
    }),
  },
  'POST /reservations/:id/costs': { outcomes: forItsOfficeAndDriver, sample: onNewRide(cost) },
  'PATCH /reservations/:id/costs/:costId': {
    outcomes: forItsOffice,
    sample: onNewCost({ kind: 'parking', amount: 1200, note: 'Garage' }),
  },
  'DELETE /reservations/:id/costs/:costId': { outcomes: forItsOffice, sample: onNewCost() },
  'POST /reservations/:id/told': {
    outcomes: forItsOffice,
    sample: onNewRide(({ driverId, version }) => ({ memberId: driverId, version })),
  },
  'GET /lost-trips': {
    outcomes: { ...forMembers(200), operator: 'forbidden', dispatcher: 'forbidden' },
  },
  'GET /pending-rides': { outcomes: forMembers(200) },
  'POST /reservations/:id/answer': {
    outcomes: forItsOffice,
    sample: onNewRide(async ({ id }, { driver }) => ({
      reportId: (await driver.post(`/reservations/${id}/report`, report())).report.id,
      answer: 'noted',
    })),
  },
};
