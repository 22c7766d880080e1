import { useTranslation } from 'react-i18next';
import { inPlace, line } from '../../../../locales/formats';
import { isNewTrip } from '../../../../rules/ride/seen';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import StatusBadge from '../../../components/StatusBadge';
import { useFormats } from '../../../services/language';

/** The top of a trip's card: when, how far along, and who. */
export default function TripHeadline({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isNew = ride.status === 'assigned' && isNewTrip(ride);
  return (
    <>
      <Row spread>
        <Row>
          <AppText variant="time">{formats.time(ride.pickupAt)}</AppText>
          {isNew && (
            <AppText variant="label" tone="amber">
              {t('trips.new')}
            </AppText>
          )}
        </Row>
        <StatusBadge status={ride.status} />
      </Row>
      <AppText bold>
        {inPlace(ride.passengerName)}
        <AppText variant="small" tone="muted">
          {' · '}
          {line(
            t('ride.passengers', { count: ride.passengerCount }),
            ride.bags !== null && t('ride.bags', { count: ride.bags }),
            ride.flightNumber,
          )}
        </AppText>
      </AppText>
    </>
  );
}
