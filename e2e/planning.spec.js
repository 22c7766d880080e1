import { at } from './board.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { choose, fill, row } from './steps.js';

const DAY = '2090-06-23';

const block = (page, name) => page.getByTestId('ride-block').and(row(page, name));

const addCar = ({ operator }, name, vehicleType = 'SUV') =>
  operator.post('/cars', { name, plate: 'T100400C', vehicleType, seats: 6 });

test('suggested drivers are dropped, changed and accepted, and nothing is saved before that', async ({
  firm,
  open,
}) => {
  const { operator, dispatcher, sam } = firm;
  await operator.patch(`/members/${sam.id}`, { carId: (await addCar(firm, 'Car 4')).id });
  const login = { displayName: 'Dana Cole', email: 'dana@example.com', role: 'driver' };
  const dana = await operator.post('/members', {
    ...login,
    carId: (await addCar(firm, 'Car 2')).id,
  });
  const book = (customerName, clock, more) =>
    dispatcher.book({ customerName, passengerName: '', pickupAt: at(DAY, clock), ...more });
  const rides = [
    await book('Marsh', '06:00'),
    await book('Sato', '07:30'),
    await book('Rossi', '09:00'),
    await book('Zhao', '10:30'),
    await book('Hale party', '08:00', { passengerCount: 14 }),
  ];
  const drivers = () =>
    Promise.all(rides.map(async (ride) => (await dispatcher.ride(ride)).driverId));
  const page = await open(dispatcher, DESKTOP, `rides?view=schedule&date=${DAY}`);

  await button(page, 'Suggest drivers').click();
  await expect(shown(page, '4 of 5 unassigned rides have a suggestion.')).toBeVisible();
  await expect(block(page, 'Hale party')).toContainText('No car has enough seats');

  await block(page, 'Sato').click();
  await button(page, 'Drop suggestion').click();
  await block(page, 'Marsh').click();
  await expect(shown(page, 'Suggested for #1001: Dana Cole · Car 2')).toBeVisible();
  await button(page, 'Change driver').click();
  await row(page.getByRole('dialog'), 'Sam Whitaker').click();

  await operator.post('/time-off', {
    memberId: sam.id,
    from: at(DAY, '10:00'),
    to: at(DAY, '12:00'),
  });
  await expect(block(page, 'Zhao')).toContainText('no longer free');
  expect(await drivers()).toEqual([null, null, null, null, null]);

  await button(page, 'Assign 2 rides').click();
  await expect(shown(page, '2 rides were assigned.')).toBeVisible();
  expect(await drivers()).toEqual([sam.id, null, dana.id, null, null]);
});

test(
  'a firm that has listed one of its cars is told why rides are left',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { operator, dispatcher } = firm;
    await addCar(firm, 'Car 4');
    await operator.post('/members', {
      displayName: 'Dana Cole',
      email: 'dana@example.com',
      role: 'driver',
    });
    for (const customerName of ['Marsh', 'Sato'])
      await dispatcher.book({ customerName, pickupAt: at(DAY, '06:00') });
    const page = await open(dispatcher, PHONE, `rides?view=schedule&date=${DAY}`);

    await button(page, 'Suggest drivers').click();
    await expect(shown(page, '1 of 2 unassigned rides have a suggestion.')).toBeVisible();
    await expect(page.getByText('Only 1 car is listed in service.')).toBeVisible();
  },
);

test(
  'time off flags a ride, and the picker offers another car and stays still on an error',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { operator, dispatcher, sam } = firm;
    const login = { displayName: 'Dana Cole', email: 'dana@example.com', role: 'driver' };
    await operator.post('/members', { ...login, carId: (await addCar(firm, 'Car 2', 'Sedan')).id });
    await addCar(firm, 'Car 4');
    const ride = await dispatcher.book({ pickupAt: at(DAY, '14:00'), driverId: sam.id });
    const page = await open(dispatcher, PHONE, 'time-off');
    const dialog = page.getByRole('dialog');

    await button(page, 'Add time off').click();
    await choose(page, 'Driver or car', 'Sam Whitaker');
    await fill(page, { 'First day': DAY });
    await expect(dialog).toContainText('will be flagged: #1001');
    await button(page, 'Save').click();
    await expect(dialog).toHaveCount(0);
    await page.goto(`trip/${ride.id}`);
    await expect(shown(page, 'Driver is off')).toBeVisible();

    await button(page, 'Reassign').click();
    await expect(dialog).toContainText('Northgate Capital · Amara Okafor');
    const dana = row(dialog, 'Car 2 is the wrong type: Sedan');
    const place = await dana.boundingBox();
    await operator.edit(ride, { bags: 3 });
    await button(dialog, 'Unassigned').click();
    await expect(dialog).toContainText('This ride was changed by someone else');
    expect(await dana.boundingBox()).toEqual(place);

    await dana.click();
    await button(dialog, 'Use Car 4 · SUV').click();
    await expect(shown(page, 'Car 4 · SUV · T100400C')).toBeVisible();
    await expect(shown(page, 'Driver is off')).toHaveCount(0);
  },
);
