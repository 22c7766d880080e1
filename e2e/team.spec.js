import { inHours } from '../testing/firm.js';
import { button, DESKTOP, expect, PHONE, shown, signIn, test } from './fixtures.js';
import { choose, fill, row, searchAndChoose, stored, tab } from './steps.js';

test.use({ environment: { PUBLIC_URL: 'https://dispatch.example' } });

test('a disabled driver’s phone signs out and forgets the rides, which the operator then moves', async ({
  firm,
  open,
}) => {
  const { dispatcher, sam } = firm;
  const dana = await firm.hire('driver', 'Dana Cole');
  const rides = await Promise.all(
    [0, 2, 24 * 40].map((hours) => dispatcher.book({ driverId: sam.id, pickupAt: inHours(hours) })),
  );
  await dispatcher.book({ driverId: dana.id, pickupAt: rides[2].pickupAt });
  await dispatcher.setStatus(rides[0], 'in_progress');
  await dispatcher.setStatus(rides[1], 'on_the_way');
  const [office, phone] = await Promise.all([
    open(firm.operator, DESKTOP, 'team'),
    open(sam, PHONE),
  ]);
  await expect.poll(() => stored(phone)).toContain('Amara Okafor');

  await row(office, 'Sam Whitaker').click();
  await button(office, 'Disable login').click();
  await expect(office.getByRole('dialog')).toContainText('They have 3 unfinished rides');
  await button(office, 'Disable').click();
  await expect(phone.getByRole('alert')).toHaveText('Your company has not given you access');
  await expect(phone.getByText('Amara Okafor')).toHaveCount(0);
  await expect.poll(() => stored(phone)).not.toMatch(/Amara|JFK|Whitaker|refreshToken/);

  await button(office, 'Move 2 rides').click();
  await choose(office, 'New driver', 'Dana Cole');
  await expect(shown(office, `#${rides[2].number}: Busy`)).toBeVisible();
  await button(office, 'Reassign').click();
  await expect(office.getByRole('dialog')).toContainText('Sam Whitaker has already set off');
  await button(office, 'Reassign').click();
  await button(office, 'Remove from team').click();
  await button(office, 'Remove').click();
  await expect(shown(office, 'No longer on the team')).toBeVisible();
  await expect(row(office, 'Sam Whitaker')).toHaveCount(0);

  await row(office, 'In Progress').click();
  await row(office.getByRole('dialog'), 'Dana Cole').click();
  await fill(office, { 'Meeting place': 'Van Wyck Expy, exit 4' });
  await button(office, 'Reassign').click();
  await expect(shown(office, 'unfinished ride')).toHaveCount(0);
  await expect
    .poll(() => Promise.all(rides.map(dispatcher.ride)))
    .toMatchObject([
      { driverId: dana.id, handoverAddress: { text: 'Van Wyck Expy, exit 4' } },
      { driverId: dana.id },
      { driverId: dana.id },
    ]);
});

test(
  'a new role redraws the member’s controls at once, and a new password signs them out',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const tomas = await firm.hire('driver', 'Tomás Lindqvist', { phone: '(212) 555-0177' });
    await firm.dispatcher.book({ driverId: tomas.id });
    await firm.dispatcher.book({ customerName: 'Halden Partners' });
    const [office, phone] = await Promise.all([
      open(firm.operator, PHONE, 'team'),
      open(tomas, PHONE),
    ]);
    await fill(office, { 'Search by name, email or phone': 'TOMAS 212.555.0177' });
    await expect(office.getByRole('radio', { name: 'All 1' })).toBeVisible();
    await row(office, 'Tomás Lindqvist').click();

    await button(office, 'Edit details and role').click();
    await office.getByRole('radio', { name: 'Dispatcher' }).click();
    await fill(office, { Email: firm.sam.email });
    await button(office, 'Save').click();
    await expect(shown(office, 'This email already has a login')).toBeVisible();
    await fill(office, { Email: tomas.email });
    await button(office, 'Save').click();
    await expect(shown(office, 'Nobody will drive this ride until you move it')).toBeVisible();
    await expect(row(phone, 'Halden Partners').first()).toBeVisible();
    await expect(tab(phone, 'My Trips')).toHaveCount(0);
    await expect(tab(phone, 'Team')).toHaveCount(0);
    await expect.poll(() => stored(phone)).toContain('Halden Partners');

    await firm.operator.patch(`/members/${tomas.id}`, { role: 'driver' });
    await expect(button(phone, 'Mark On The Way')).toBeVisible();
    await expect(tab(phone, 'Rides')).toHaveCount(0);
    await expect.poll(() => stored(phone)).not.toContain('Halden Partners');

    await button(office, 'Set a password').click();
    await fill(office, { 'New password': 'handed over' });
    await button(office, 'Save').click();
    await expect(phone.getByRole('alert')).toHaveText('Please sign in again');
    await signIn(phone, tomas, 'handed over');
    await expect(button(phone, 'Mark On The Way')).toBeVisible();
  },
);

test(
  'company settings reach a driver’s open trip: Call Dispatch, and times in the new zone',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({
      driverId: firm.sam.id,
      pickupAt: '2090-06-20T18:30:00Z',
    });
    const [office, phone] = await Promise.all([
      open(firm.operator, DESKTOP, 'settings'),
      open(firm.sam, PHONE, `trip/${ride.id}`),
    ]);
    await expect(shown(phone, '2:30 PM', { exact: true })).toBeVisible();
    await expect(button(phone, 'Call Dispatch')).toHaveCount(0);

    await row(office, 'Company settings').click();
    await row(office, 'Timezone:').click();
    const bestMatch = office.getByRole('menuitem').first();
    for (const [Search, city] of [
      ['EST', 'New York'],
      ['Pacific Time', 'Los Angeles'],
      ['Mountain Time', 'Denver'],
      ['Winnipeg', 'Winnipeg'],
    ]) {
      await fill(office, { Search });
      await expect(bestMatch).toContainText(city);
    }
    await bestMatch.click();
    await searchAndChoose(office, 'Country, for phone numbers', 'Canada');
    await button(office, 'Remove vehicle type 4').click();
    await button(office, 'Add vehicle type').click();
    await fill(office, {
      'Vehicle type 5': 'Party bus',
      'Dispatch phone': '204 555 0100',
      'Lead time in minutes': 'soon',
    });
    await button(office, 'Save').click();
    await expect(shown(office, 'Enter a whole number')).toBeVisible();
    await firm.operator.patch('/company', { name: 'Renamed Meanwhile' });
    await fill(office, { 'Lead time in minutes': '45' });
    await button(office, 'Save').click();
    await expect(shown(office, 'changed while this form was open')).toBeVisible();
    await button(office, 'Save').click();

    await expect(shown(office, 'Operator · Renamed Meanwhile')).toBeVisible();
    await expect(button(phone, 'Call Dispatch')).toBeVisible();
    await expect(shown(phone, '1:30 PM', { exact: true })).toBeVisible();
    expect((await firm.operator.get('/me')).company).toMatchObject({
      name: 'Renamed Meanwhile',
      country: 'CA',
      leadMinutes: 45,
      vehicleTypes: ['Sedan', 'SUV', 'Van', 'Minicoach', 'Party bus'],
    });
  },
);

test(
  'with a public address, Team hands that out; an owner left without drivers can drive',
  { tag: '@detail' },
  async ({ firm, open }) => {
    await firm.operator.delete(`/members/${firm.sam.id}`);
    const office = await open(firm.operator, DESKTOP, 'team');
    await button(office, 'Get the app on a phone').click();
    await expect(shown(office, 'https://dispatch.example/app/', { exact: true })).toBeVisible();
    await button(office, 'Done').click();
    await expect(shown(office, 'no HTTPS address')).toHaveCount(0);

    async function showLink() {
      await button(office, 'Show a sign-in link').click();
      const link = await shown(office, 'https://dispatch.example/app/reset?token=').textContent();
      await button(office, 'Done').click();
      return link;
    }
    await row(office, 'Kim Reyes').click();
    expect(await showLink()).not.toBe(await showLink());

    await button(office, 'I also drive').click();
    await expect(tab(office, 'My Trips')).toBeVisible();
    await row(office, 'Operator · Also drives').click();
    await button(office, 'Edit details and role').click();
    await office.getByRole('radio', { name: 'Driver', exact: true }).click();
    await button(office, 'Save').click();
    await expect(shown(office, 'A company needs at least one active operator')).toBeVisible();
  },
);
