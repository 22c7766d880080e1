import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { uninformedOf } from '../../../../rules/attention';
import { waitOf } from '../../../../rules/wait';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import { warningsOf } from '../../ride/useWarnings';

/** What a card, a table row and a block of the schedule all say of a ride. */
export function rideWordsIn({ t, formats }, ride, facts, clashes) {
  const wait = waitOf(ride, facts.now);
  const [warning, ...others] = warningsOf(ride, facts, { t, formats }, clashes);
  const isUnknown = ride.status === 'waiting_at_pickup' && wait?.minutes === null;
  const former = ride.untold.length > 0 && uninformedOf(ride, facts.now)[0];
  return {
    time: formats.time(ride.pickupAt),
    passenger: ride.passengerName === ride.customerName ? '' : ride.passengerName,
    warning: warning && line(warning, others.length > 0 && `+${others.length}`),
    untold: former && t('seen.untold', { name: former.name }),
    waiting: wait?.running ? formats.duration(wait.minutes) : isUnknown && t('times.waitUnknown'),
    from: line(ride.flightNumber, ride.pickup.text),
    to: line(
      ride.stops.length > 0 && t('board.stops', { count: ride.stops.length }),
      ride.dropoff?.text ??
        line(t(`ride.service.${ride.serviceType}`), formats.duration(ride.durationMin)),
    ),
  };
}

export default function useRideWords(ride, facts, clashes) {
  const { t } = useTranslation();
  return rideWordsIn({ t, formats: useFormats() }, ride, { ...facts, now: useNow() }, clashes);
}
