import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstTimeOf, hasLeftPickup } from '../../../../rules/ride/legs';
import { rankOf } from '../../../../rules/status';
import Button from '../../../components/Button';
import RouteStops from '../../../components/RouteStops';
import MeetingPlaceDialog from './MeetingPlaceDialog';
import TimeDialog from './times/TimeDialog';

/** The route for the office, which can correct a stop's time and a handover's meeting place. */
export default function OfficeRoute({ ride }) {
  const { t } = useTranslation();
  const [stop, setStop] = useState(null);
  const [isMoving, setIsMoving] = useState(false);
  const hasStarted = firstTimeOf(ride, 'in_progress') || ride.status === 'completed';

  const tickFor = (index, what) => ({
    'aria-label': t('times.correct', { what }),
    onPress: () => setStop({ index, text: ride.stops[index].text, what }),
  });
  return (
    <>
      <RouteStops
        ride={ride}
        tickFor={hasStarted || ride.stopTimes.some(Boolean) ? tickFor : undefined}
      />
      {hasLeftPickup(ride) && rankOf(ride.status) < rankOf('in_progress') && (
        <Button kind="text" label={t('times.handover.change')} onPress={() => setIsMoving(true)} />
      )}
      {stop && (
        <TimeDialog ride={ride} title={stop.what} stop={stop} onClose={() => setStop(null)} />
      )}
      {isMoving && <MeetingPlaceDialog ride={ride} onClose={() => setIsMoving(false)} />}
    </>
  );
}
