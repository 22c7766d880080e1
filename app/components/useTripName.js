import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { line } from '../../locales/formats';
import { useNow } from '../services/clock.service';
import { useFormats } from '../services/language';
import { selectLostTrips, selectServerRides } from '../store/rides';

/** A trip as its driver knows it, by time and passenger. One that has left the device has only its number. */
export default function useTripName({ id, number }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const trip = useSelector(
    (state) => selectLostTrips(state).get(id) ?? selectServerRides(state).get(id),
  );
  if (!trip) return t('ride.trip', { number });
  return line(formats.timeBeside(trip.pickupAt, now), trip.passengerName);
}
