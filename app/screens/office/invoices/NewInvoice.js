import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import BackBar from '../../../components/BackBar';
import Loading from '../../../components/Loading';
import Screen from '../../../components/Screen';
import { useRatesQuery } from '../../../services/booking.service';
import { useCustomerQuery } from '../../../services/customers.service';
import useWhileShown from '../useWhileShown';
import InvoiceForm from './InvoiceForm';

/** `id` in the route's params is the customer's. */
export default function NewInvoice({ route: { params } }) {
  const { t } = useTranslation();
  const { data: customer } = useCustomerQuery(params.id);
  const { data: rates, error, refetch } = useRatesQuery(undefined, useWhileShown());
  return (
    <Screen>
      <BackBar title={line(t('invoices.new'), customer?.name)} />
      {rates ? (
        <InvoiceForm customerId={params.id} rates={rates} />
      ) : (
        <Loading error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
