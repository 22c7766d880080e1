import { inHours } from '../testing/firm.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { loseSignal, regainSignal } from './garage.js';

const boardRow = (page) => shown(page, 'Northgate Capital').first();
const history = (page) => page.getByRole('list', { name: 'History' });

async function report(phone, kind, note = '') {
  await button(phone, 'Report').click();
  await phone.getByRole('radio', { name: kind }).click();
  await phone.getByLabel('Note (optional)').fill(note);
  await button(phone, 'Send report').click();
}

test.use({ serviceWorkers: 'allow' });

test('a driver’s reports are each answered in one tap, and the driver is told', async ({
  firm,
  open,
}) => {
  const ride = await firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: inHours(-0.4) });
  await firm.sam.setStatus(ride, 'on_the_way', { at: inHours(-1) });
  await firm.sam.setStatus(ride, 'waiting_at_pickup', { at: inHours(-0.7) });
  const [board, phone] = await Promise.all([open(firm.dispatcher, DESKTOP), open(firm.sam, PHONE)]);
  await boardRow(board).click();
  await button(phone, 'Details').click();
  for (const page of [board, phone])
    await expect(page.getByRole('timer').last()).toHaveText(/^Waiting 2\d min$/);

  await loseSignal(phone);
  await report(phone, 'No-show', 'Nobody at door 4');
  await expect(shown(phone, 'Saved here, not sent yet')).toBeVisible();
  await regainSignal(phone);
  await expect(shown(board, 'Report: No-show').first()).toBeVisible();
  await expect(shown(board, 'Nobody at door 4', { exact: true })).toBeVisible();
  await button(board, 'Keep waiting').click();
  await expect(phone.getByRole('main').getByText('Dispatch says: keep waiting')).toBeVisible();

  await button(phone, 'Mark In Progress').click();
  await report(phone, 'Tapped by mistake');
  await button(board, 'Put the step back').click();
  await expect(phone.getByRole('main').getByText('Dispatch put the step back')).toBeVisible();
  await expect(button(phone, 'Mark In Progress')).toBeVisible();

  await report(phone, 'No-show');
  await button(board, 'Cancel as no-show').click();
  await expect(phone.getByRole('main').getByText('Cancelled as a no-show')).toBeVisible();
  for (const page of [board, phone])
    await expect(page.getByRole('timer').last()).toHaveText(/^Waited 2\d min$/);
  await expect(history(board)).toContainText(/Answered: Cancel as no-show.*Kim Reyes/);
});

test('a change shows old and new until it is opened, and the office sees what came too late', async ({
  firm,
  open,
}) => {
  await firm.hire('driver', 'Dana Cole');
  const ride = await firm.dispatcher.book({ driverId: firm.sam.id, flightNumber: 'DL 47' });
  const located = {
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 40.64, longitude: -73.78 },
  };
  const [board, phone] = await Promise.all([
    open(firm.dispatcher, DESKTOP),
    open(firm.sam, located),
  ]);
  await boardRow(board).click();
  await expect(shown(board, 'Phone in touch just now')).toBeVisible();

  await firm.operator.edit(ride, { flightNumber: 'DL 48' });
  await expect(shown(phone, 'flight DL 47 → DL 48')).toBeVisible();
  await expect(shown(board, 'Has not seen the latest change')).toBeVisible();
  await expect(history(board)).toContainText(/flight DL 47 → DL 48.*Jo Brandt/);
  await button(phone, 'Details').click();
  await expect(shown(board, 'Saw the latest change at')).toBeVisible();
  await expect(shown(phone, 'flight DL 47 → DL 48')).toBeVisible();

  await report(phone, 'Running late');
  await button(board, 'Noted').click();
  await expect(phone.getByRole('main').getByText('Dispatch has seen your report')).toBeVisible();
  await report(phone, 'Breakdown');
  await button(board, 'Give to another driver').click();
  await expect(shown(phone, 'not sent yet')).toHaveCount(0);
  await button(phone, 'Back').click();
  await expect(shown(phone, 'flight DL 47 → DL 48')).toHaveCount(0);
  await expect(shown(phone, /^Breakdown · /)).toBeVisible();

  await loseSignal(phone);
  await board.getByRole('dialog').getByText('Dana Cole').click();
  await expect(history(board)).toContainText('driver Sam Whitaker → Dana Cole');
  await button(phone, 'Mark On The Way').click();
  await button(phone, 'Mark Waiting At Pickup').click();
  await regainSignal(phone);
  await expect(
    shown(phone, /passed on to the office: “On The Way” at .*, “Waiting At Pickup” at /),
  ).toBeVisible();
  await expect(phone.getByRole('main').getByText('Trip #1001 is no longer yours')).toBeVisible();
  await expect(history(board)).toContainText(
    '“On The Way” came too late: the ride had been reassigned',
  );
  await expect(board.getByRole('button', { name: /^Show on the map: “On The Way”/ })).toBeVisible();
});
