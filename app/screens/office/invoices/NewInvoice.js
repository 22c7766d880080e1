import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import BackBar from '../../../components/BackBar';
import Loading from '../../../components/Loading';
import Screen from '../../../components/Screen';
import { useRatesQuery } from '../../../services/booking.service';
import { useCustomerQuery } from '../../../services/customers.service';
import { useInvoicesInfiniteQuery } from '../../../services/invoices.service';
import { itemsOf } from '../../../services/pagedQuery';
import useWhileShown from '../useWhileShown';
import InvoiceForm from './InvoiceForm';

/** `id` in the route's params is the customer's. The bill-to address is that of their last invoice. */
export default function NewInvoice({ route: { params } }) {
  const { t } = useTranslation();
  const { data: customer } = useCustomerQuery(params.id);
  const rates = useRatesQuery(undefined, useWhileShown());
  const invoices = useInvoicesInfiniteQuery({ customerId: params.id, limit: 1 });
  const awaited = [rates, invoices].find(({ data }) => !data);
  return (
    <Screen>
      <BackBar title={line(t('invoices.new'), customer?.name)} />
      {!awaited ? (
        <InvoiceForm
          customerId={params.id}
          rates={rates.data}
          billTo={itemsOf(invoices.data)[0]?.billTo}
        />
      ) : (
        <Loading error={awaited.error} onRetry={awaited.refetch} />
      )}
    </Screen>
  );
}
