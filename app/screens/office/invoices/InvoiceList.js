import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { useInvoicesInfiniteQuery } from '../../../services/invoices.service';
import PagedList from '../PagedList';
import useBillingFormats from '../useBillingFormats';
import useWhileShown from '../useWhileShown';
import InvoiceState from './InvoiceState';

function InvoiceRow({ item: invoice }) {
  const { id, number, total, balance } = invoice;
  const { t } = useTranslation();
  const { money, fullDate, due } = useBillingFormats(invoice.currency, invoice.issuer);
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Invoice', { id })}>
      <Row spread>
        <AppText bold>{invoice.customerName}</AppText>
        <InvoiceState invoice={invoice} />
      </Row>
      <Row spread>
        <AppText variant="small" tone="muted">
          {line(
            t('invoices.numbered', { number }),
            fullDate(invoice.issuedAt),
            balance > 0 && due(invoice),
          )}
        </AppText>
        <AppText>
          {balance > 0 && balance < total
            ? t('invoices.leftOf', { balance: money(balance), total: money(total) })
            : money(total)}
        </AppText>
      </Row>
    </Card>
  );
}

export default function InvoiceList({ filters, ...list }) {
  const query = useInvoicesInfiniteQuery(filters, useWhileShown());
  return <PagedList query={query} Item={InvoiceRow} {...list} />;
}
