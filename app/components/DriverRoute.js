import { useTranslation } from 'react-i18next';
import { useQueue } from '../services/rides.service';
import RouteStops from './RouteStops';
import useAttempt from './useAttempt';
import useHasSettled from './useHasSettled';

/** The route for its driver, who can tick stops off while the passenger is aboard. */
export default function DriverRoute({ ride, isBrief }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const tick = useAttempt((index) => queue.tickStop(ride, index, !ride.stopTimes[index]));
  const hasSettled = useHasSettled(`${ride.id} ${ride.stopTimes}`);

  const tickFor = (index, what) => ({
    role: 'checkbox',
    'aria-label': t('times.stop.tick', { what }),
    'aria-checked': Boolean(ride.stopTimes[index]),
    disabled: !hasSettled,
    onPress: () => tick.run(index),
  });
  return (
    <RouteStops
      ride={ride}
      isBrief={isBrief}
      tickFor={ride.status === 'in_progress' ? tickFor : undefined}
    />
  );
}
