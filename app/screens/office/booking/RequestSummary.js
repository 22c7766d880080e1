import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { cityOf } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import routeText from '../customers/routeText';
import useBillingFormats from '../useBillingFormats';
import Quote from './Quote';

export default function RequestSummary({ request, offer }) {
  const { t } = useTranslation();
  const { pickupAt, quote } = request;
  const formats = useBillingFormats(offer.currency, offer.company);
  return (
    <>
      <Callout>
        <AppText bold>
          {line(formats.fullDate(pickupAt), formats.time(pickupAt), cityOf(offer.company.timezone))}
        </AppText>
        <AppText>{routeText(request)}</AppText>
        <AppText variant="small" tone="muted">
          {line(
            request.passengerName,
            t('ride.passengers', { count: request.passengerCount }),
            request.vehicleType,
            request.serviceType === 'hourly' && formats.duration(request.durationMin),
          )}
        </AppText>
      </Callout>
      {quote && <Quote query={{ data: quote, currentData: quote }} offer={offer} />}
    </>
  );
}
