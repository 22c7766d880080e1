import { fireEvent } from '@testing-library/react-native';
import { addDays, dayOf, instantAt } from '../../rules/time';
import { gone, launchAs, openFirm, press, shown } from './phone';

test('a dispatcher assigns by tapping the schedule, undoes it, and assigns a selection', async () => {
  const { company, dispatcher, sam } = await openFirm();
  const { timezone } = company;
  const tomorrow = addDays(dayOf(Date.now(), timezone), 1);
  // Each runs into the day after too, in case midnight passes during the test.
  const book = (customerName) =>
    dispatcher.book({
      customerName,
      pickupAt: instantAt(tomorrow, '12:00', timezone),
      durationMin: 24 * 60,
    });
  const rides = [await book('Priya Raman'), await book('Wen Zhao')];
  await launchAs(dispatcher);
  await press('Next day');

  await press('Schedule', 'tab');
  await press(/Priya Raman/);
  await press(/^Move #1001 to Sam Whitaker/);
  await shown(/moved to Sam Whitaker/);
  await press('Undo');
  await shown(/moved back to Unassigned/);

  await press('List', 'tab');
  fireEvent(await shown('Priya Raman'), 'longPress');
  await press(/Wen Zhao/, 'checkbox');
  await shown('2 rides selected');
  await press('Assign');
  // The first press lasts until its question is answered.
  await Promise.all([press(/^Sam Whitaker/), press('Assign anyway')]);
  await gone('2 rides selected');
  for (const ride of rides) expect(await sam.ride(ride)).toMatchObject({ status: 'assigned' });
});
