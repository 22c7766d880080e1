import { useTranslation } from 'react-i18next';
import BackBar from '../../../components/BackBar';
import Loading from '../../../components/Loading';
import Screen from '../../../components/Screen';
import Scroll from '../../../components/Scroll';
import { useRatesQuery } from '../../../services/booking.service';
import useWhileShown from '../useWhileShown';
import BillingSettings from './BillingSettings';
import BookingSettings from './BookingSettings';
import RouteRates from './RouteRates';
import VehicleRates from './VehicleRates';

export default function Rates() {
  const { t } = useTranslation();
  const { data: rates, error, refetch } = useRatesQuery(undefined, useWhileShown());
  return (
    <Screen>
      <BackBar title={t('rates.title')} />
      {rates ? (
        <Scroll>
          <VehicleRates rates={rates} />
          {rates.vehicles.length > 0 && <RouteRates rates={rates} />}
          <BookingSettings rates={rates} />
          <BillingSettings rates={rates} />
        </Scroll>
      ) : (
        <Loading error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
