import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { field, loseAnswer } from './steps.js';

const allRides = async ({ dispatcher }) => (await dispatcher.get('/reservations')).reservations;

async function fillRide(page) {
  await field(page, 'Customer name').fill('Northgate Capital');
  await field(page, 'Pickup date').fill('2030-06-20');
  await field(page, 'Pickup time').fill('14:30');
  await field(page, 'Pickup address').fill('200 West St');
  await field(page, 'Drop-off address').fill('768 5th Ave');
}

test('acceptance check 3: 0 passengers shows an error on the field and saves nothing', async ({
  firm,
  open,
}) => {
  const page = await open(firm.dispatcher, PHONE, 'reservation');
  await fillRide(page);
  await field(page, 'Passenger count').fill('0');
  await field(page, 'Flight number').focus();
  await button(page, 'Save').click();
  await expect(shown(page, 'Between 1 and 60 passengers')).toBeInViewport();
  expect(await allRides(firm)).toEqual([]);
});

test(
  'a double tap on Save books one ride, at the company’s time, and shows its Trip Detail',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(firm.dispatcher, PHONE, 'reservation');
    await fillRide(page);
    await field(page, 'Passenger name').fill('Amara Okafor');
    await expect(field(page, 'Sign text')).toHaveValue('Amara Okafor');
    await button(page, 'Driver: Unassigned').click();
    await page.getByRole('menuitem', { name: 'Sam Whitaker' }).click();
    await button(page, 'Save').dblclick();

    await expect(page.getByRole('heading', { name: 'Trip #1001' })).toBeVisible();
    await expect(shown(page, '2:30 PM', { exact: true })).toBeVisible();
    expect(await allRides(firm)).toMatchObject([
      { pickupAt: '2030-06-20T18:30:00.000Z', status: 'assigned', version: 1 },
    ]);
  },
);

test(
  'saving again after a lost reply makes one ride, with what was typed since',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(firm.dispatcher, PHONE, 'reservation');
    await fillRide(page);
    await loseAnswer(page, '**/reservations');
    await button(page, 'Save').click();
    await expect(shown(page, 'An earlier try did reach the server')).toBeVisible();

    await field(page, 'Passenger count').fill('4');
    await button(page, 'Save').click();
    await expect(shown(page, '4 passengers')).toBeVisible();
    expect(await allRides(firm)).toHaveLength(1);
  },
);

test(
  'at a desk, the last picker opens whole, and a time that daylight saving skips is pointed out',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(firm.dispatcher, DESKTOP, 'reservation');
    await expect(field(page, 'Customer name')).toBeFocused();
    await fillRide(page);
    await button(page, 'Vehicle type: Sedan').click();
    await expect(page.getByRole('menuitem').last()).toBeInViewport({ ratio: 0.9 });
    await page.getByRole('menuitem').last().click();
    await field(page, 'Pickup date').fill('2031-03-09');
    await field(page, 'Pickup time').fill('02:30');
    await button(page, 'Save').click();
    await expect(shown(page, 'The clocks skip this time')).toBeVisible();
  },
);

test('leaving the form with changes asks first', { tag: '@detail' }, async ({ firm, open }) => {
  const page = await open(firm.dispatcher, PHONE);
  await button(page, 'Schedule a ride').click();
  await field(page, 'Customer name').fill('Northgate');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Customer name')).toHaveValue('Northgate');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No rides on this date')).toBeVisible();
});

test('acceptance check 10: the second of two dispatchers to save gets the stale-version message', async ({
  firm,
  open,
}) => {
  const ride = await firm.dispatcher.book();
  const [first, second] = await Promise.all(
    [firm.dispatcher, firm.operator].map((person) =>
      open(person, DESKTOP, `reservation/${ride.id}`),
    ),
  );
  await field(second, 'Passenger count').fill('5');
  await field(second, 'Notes for the driver').fill('Three large bags');
  await field(first, 'Passenger count').fill('3');
  await field(first, 'Flight number').fill('DL 47');
  await button(first, 'Save').click();
  await expect(shown(first, 'Flight DL 47', { exact: false }).first()).toBeVisible();

  await button(second, 'Save').click();
  await expect(second.getByRole('alert')).toHaveText('This ride was changed by someone else');
  await expect(shown(second, 'Kim Reyes')).toBeVisible();
  await expect(button(second, 'Save')).toBeDisabled();
  await button(second, 'Keep mine: Passenger count').click();
  await expect(field(second, 'Flight number')).toHaveValue('DL 47');
  await button(second, 'Save').click();
  await expect(shown(second, '5 passengers')).toBeVisible();
  expect(await firm.dispatcher.ride(ride)).toMatchObject({
    passengerCount: 5,
    flightNumber: 'DL 47',
    passengerNotes: 'Three large bags',
  });
});
