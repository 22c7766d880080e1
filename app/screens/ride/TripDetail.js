import { useTranslation } from 'react-i18next';
import BackBar from '../../components/BackBar';
import Screen from '../../components/Screen';
import StatusBadge from '../../components/StatusBadge';
import { useRide } from '../../services/rides.service';
import MissingTrip from './detail/MissingTrip';
import TripSheet from './detail/TripSheet';

/** `number` in the route's params names a trip that can no longer be read, as a notice does. */
export default function TripDetail({ route: { params } }) {
  const { t } = useTranslation();
  const { ride, error } = useRide(params.id);
  return (
    <Screen>
      <BackBar title={ride ? t('ride.trip', { number: ride.number }) : t('detail.title')}>
        {ride && <StatusBadge status={ride.status} />}
      </BackBar>
      {ride ? (
        <TripSheet key={ride.id} ride={ride} />
      ) : (
        <MissingTrip key={params.id} {...params} error={error} />
      )}
    </Screen>
  );
}
