import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import ErrorMessage from '../../../components/ErrorMessage';
import useBillingFormats from '../useBillingFormats';

export default function Quote({ query: { data: quote, currentData, error }, offer }) {
  const { t } = useTranslation();
  const { money } = useBillingFormats((quote ?? offer).currency, offer.company);
  if (error) return <ErrorMessage error={error} />;

  const isOnRequest = quote?.total === null;
  const price = currentData && (isOnRequest ? t('booking.onRequest') : money(quote.total));
  return (
    <Callout role="status">
      <AppText variant="time" tone="amber">
        {price ?? '…'}
      </AppText>
      <AppText variant="small" tone="muted">
        {t(isOnRequest ? 'booking.willQuote' : 'booking.beforeExtras', {
          company: offer.company.name,
        })}
      </AppText>
    </Callout>
  );
}
