import { network } from './device/network';
import { gone, kill, launch, launchAs, openFirm, press, shown } from './phone';

test('acceptance check 8: a tap made offline outlives the app and keeps its time', async () => {
  const { dispatcher, sam } = await openFirm();
  const ride = await dispatcher.book({ driverId: sam.id });
  await dispatcher.setStatus(ride, 'waiting_at_pickup');
  await launchAs(sam);
  await shown('Mark In Progress');

  network.cut();
  const beforeTap = Date.now();
  await press('Mark In Progress');
  await shown(/not sent yet/);
  const afterTap = Date.now();

  kill();
  launch();
  await shown('Offline');
  await shown('Mark Completed');
  expect((await dispatcher.ride(ride)).status).toBe('waiting_at_pickup');

  network.restore();
  await gone(/not sent yet/);
  const { status, statusTimes } = await dispatcher.ride(ride);
  expect(status).toBe('in_progress');
  expect(Date.parse(statusTimes.in_progress)).toBeGreaterThanOrEqual(beforeTap);
  expect(Date.parse(statusTimes.in_progress)).toBeLessThanOrEqual(afterTap);
});
