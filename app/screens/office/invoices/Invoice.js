import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import BackBar from '../../../components/BackBar';
import Loading from '../../../components/Loading';
import Screen from '../../../components/Screen';
import Scroll from '../../../components/Scroll';
import { useInvoiceQuery } from '../../../services/invoices.service';
import SettingsGroup from '../../settings/SettingsGroup';
import SettingsRow from '../../settings/SettingsRow';
import PublicLink from '../PublicLink';
import useBillingFormats from '../useBillingFormats';
import useWhileShown from '../useWhileShown';
import AmountRow from './AmountRow';
import InvoiceActions from './InvoiceActions';
import InvoiceState from './InvoiceState';
import Payment from './Payment';

function InvoiceSheet({ invoice, onOpenCustomer }) {
  const { t } = useTranslation();
  const { emailed, voidedAt, voidedByName } = invoice;
  const formats = useBillingFormats(invoice.currency, invoice.issuer);
  const dates = line(formats.fullDate(invoice.issuedAt), formats.due(invoice));
  const events = [
    emailed && t('invoices.emailed', { to: emailed.to, date: formats.fullDate(emailed.at) }),
    voidedAt && t('invoices.voided', { name: voidedByName, date: formats.fullDate(voidedAt) }),
  ];
  return (
    <>
      <Scroll>
        <SettingsGroup>
          <SettingsRow
            icon="account-box-outline"
            label={invoice.customerName}
            hint={[invoice.billTo, dates].filter(Boolean).join('\n')}
            onPress={onOpenCustomer}
          />
          <PublicLink label={t('invoices.view')} path={invoice.path} />
        </SettingsGroup>
        {invoice.lines.map((item, index) => (
          <AmountRow
            key={index}
            label={item.description}
            detail={formats.lineDetail(item)}
            text={formats.money(item.amount)}
          />
        ))}
        <Divider />
        {formats.totalRows(invoice).map((row) => (
          <AmountRow key={row.label} {...row} />
        ))}
        {invoice.payments.map((payment) => (
          <Payment key={payment.id} invoice={invoice} payment={payment} formats={formats} />
        ))}
        <AmountRow tone="amber" {...formats.balanceRow(invoice)} />
        <AppText variant="small" tone="muted">
          {events.filter(Boolean).join('\n')}
        </AppText>
      </Scroll>
      {!voidedAt && <InvoiceActions invoice={invoice} formats={formats} />}
    </>
  );
}

export default function Invoice({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { data: invoice, error, refetch } = useInvoiceQuery(params.id, useWhileShown());
  return (
    <Screen>
      <BackBar title={t('invoices.numbered', { number: invoice?.number ?? '' })}>
        {invoice && <InvoiceState invoice={invoice} />}
      </BackBar>
      {invoice ? (
        <InvoiceSheet
          invoice={invoice}
          onOpenCustomer={() => navigation.navigate('Customer', { id: invoice.customerId })}
        />
      ) : (
        <Loading error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
