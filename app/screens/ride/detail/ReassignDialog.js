import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Fill from '../../../components/Fill';
import SaveOutcome from '../../../components/form/SaveOutcome';
import { useFormats } from '../../../services/language';
import BusyCheck from '../BusyCheck';
import DriverList from '../DriverList';
import useAssignment from '../useAssignment';
import useDriverOptions from '../useDriverOptions';
import Standing from './Standing';

/** Free drivers come first. The order is settled once, so that no name moves from under a finger. */
function useFreeFirst(options, isReady) {
  const [wereBusy, setWereBusy] = useState(null);
  if (isReady && !wereBusy)
    setWereBusy(new Set(options.filter(({ hint }) => hint).map(({ value }) => value)));
  return wereBusy
    ? [...options].sort((a, b) => wereBusy.has(a.value) - wereBusy.has(b.value))
    : null;
}

/** One tap on a name gives the ride to that driver. For one who is busy then, it asks first. */
export default function ReassignDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useAssignment(ride, onClose);
  const [busyChoice, setBusyChoice] = useState(null);
  const { options, check } = useDriverOptions(ride);
  const others = useFreeFirst(
    options.filter(({ value }) => value !== (ride.driverId ?? '')),
    check.isReady || check.error,
  );

  if (form.question) return form.question;

  const giveTo = (driverId) => form.submitWith('driverId', driverId);

  function choose(driverId) {
    const option = options.find(({ value }) => value === driverId);
    return option.hint ? setBusyChoice(option) : giveTo(driverId);
  }

  if (busyChoice)
    return (
      <Dialog
        key="overlap"
        title={t('board.picker.overlapTitle', { name: busyChoice.label })}
        onClose={onClose}
        actions={
          <>
            <Button
              kind="text"
              label={t('board.picker.another')}
              onPress={() => setBusyChoice(null)}
            />
            <Button
              label={t('board.picker.override')}
              busy={form.isSubmitting}
              disabled={form.mustWait}
              onPress={() => giveTo(busyChoice.value)}
            />
          </>
        }
      >
        <AppText tone="amber">{busyChoice.hint}</AppText>
        <AppText tone="muted">{t('board.picker.overlap')}</AppText>
        <SaveOutcome form={form} />
      </Dialog>
    );

  return (
    <Dialog
      title={t('detail.driverFor', { number: ride.number })}
      scrolls={false}
      onClose={onClose}
      actions={
        <>
          <Fill>
            <BusyCheck check={check} />
          </Fill>
          <Button kind="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText variant="small" tone="muted">
        {line(
          formats.dateTime(ride.pickupAt),
          formats.duration(ride.durationMin),
          ride.vehicleType,
        )}
      </AppText>
      <Standing ride={ride} />
      <DriverList
        options={others}
        disabled={form.isSubmitting || form.mustWait}
        onChoose={choose}
      />
      <SaveOutcome form={form} />
    </Dialog>
  );
}
