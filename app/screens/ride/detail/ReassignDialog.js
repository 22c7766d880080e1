import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import ErrorMessage from '../../../components/ErrorMessage';
import Fill from '../../../components/Fill';
import useAttempt from '../../../components/useAttempt';
import { useFormats } from '../../../services/language';
import BusyCheck from '../BusyCheck';
import DriverList from '../DriverList';
import HandoverDialog, { needsHandover } from '../HandoverDialog';
import useDriverOptions from '../useDriverOptions';
import Standing from './Standing';
import useRideAsOpened from './useRideAsOpened';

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
  const { edit } = useRideAsOpened(ride);
  const [handover, setHandover] = useState(null);
  const [busyChoice, setBusyChoice] = useState(null);
  const save = (changes) => edit(changes).then(onClose);
  const assign = useAttempt(save);
  const { options, check } = useDriverOptions(ride);
  const others = useFreeFirst(
    options.filter(({ value }) => value !== (ride.driverId ?? '')),
    check.isReady || check.error,
  );

  if (handover)
    return (
      <HandoverDialog onConfirm={(pickup) => save({ ...handover, pickup })} onClose={onClose} />
    );

  const giveTo = (driverId) =>
    (needsHandover(ride, driverId) ? setHandover : assign.run)({ driverId });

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
              busy={assign.isRunning}
              onPress={() => giveTo(busyChoice.value)}
            />
          </>
        }
      >
        <AppText tone="amber">{busyChoice.hint}</AppText>
        <AppText tone="muted">{t('board.picker.overlap')}</AppText>
        {assign.error && <Standing ride={ride} />}
        <ErrorMessage error={assign.error} />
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
      <DriverList options={others} disabled={assign.isRunning} onChoose={choose} />
      <ErrorMessage error={assign.error} />
    </Dialog>
  );
}
