import { useTranslation } from 'react-i18next';
import { refuseField } from '../../../../../rules/refusal';
import { clockOf, dayOf } from '../../../../../rules/time';
import Button from '../../../../components/Button';
import FormDialog from '../../../../components/form/FormDialog';
import ErrorMessage from '../../../../components/ErrorMessage';
import useAttempt from '../../../../components/useAttempt';
import { useCompany } from '../../../../services/account.service';
import { useRideCalls } from '../../../../services/rides.service';
import useRideForm from '../../useRideForm';
import TimeFields from './TimeFields';
import { askIfUnlikely, readTypedTime } from './typedTime';

/** Corrects the time of a `step` of the ride or of its `leg` (an index), or of a `stop` (`{index, text}`). */
export default function TimeDialog({ ride, title, step, leg, stop, onClose }) {
  const { t } = useTranslation();
  const { timezone } = useCompany();
  const { correctTimes } = useRideCalls();
  const recordOf = (copy) => copy.legs[leg] ?? copy;
  const timeOf = (copy) => (stop ? copy.stopTimes[stop.index] : recordOf(copy).statusTimes[step]);
  const typedOf = (copy, at = timeOf(copy)) => ({
    day: dayOf(at ?? copy.pickupAt, timezone),
    clock: at ? clockOf(at, timezone) : '',
    isHalfTyped: false,
  });

  function read(typed, stored) {
    if (stop && stored.stops[stop.index]?.text !== stop.text)
      return refuseField('clock', 'times.faults.stopMoved');
    const { day, clock } = typedOf(stored);
    // An untouched time keeps its seconds, and stays the driver's.
    if (clock && typed.day === day && typed.clock === clock)
      return { value: { at: timeOf(stored) } };
    return readTypedTime(typed, timezone, recordOf(stored), step);
  }

  function save(stored, at) {
    const times = stop ? { stopTimes: { [stop.index]: at } } : { leg, statusTimes: { [step]: at } };
    return correctTimes(stored, times).then(onClose);
  }

  const form = useRideForm(ride, {
    initialValues: typedOf(ride),
    read,
    confirm: (value, asking) => askIfUnlikely(step, value.at, asking).then(() => value),
    onSubmit: ({ at }, { stored }) => save(stored, at),
  });
  const removal = useAttempt(() => save(form.stored, null));

  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      <TimeFields form={form} />
      {timeOf(ride) && step !== recordOf(ride).status && (
        <Button
          kind="danger"
          label={t('times.clear')}
          busy={removal.isRunning}
          onPress={removal.run}
        />
      )}
      <ErrorMessage error={removal.error} />
    </FormDialog>
  );
}
