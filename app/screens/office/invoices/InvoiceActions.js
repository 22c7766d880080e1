import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Footer from '../../../components/Footer';
import Row from '../../../components/Row';
import { useCustomerQuery } from '../../../services/customers.service';
import { useInvoiceCalls } from '../../../services/invoices.service';
import EmailDialog from './EmailDialog';
import PaymentDialog from './PaymentDialog';

export default function InvoiceActions({ invoice, formats }) {
  const { t } = useTranslation();
  const calls = useInvoiceCalls();
  const { data: customer } = useCustomerQuery(invoice.customerId);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  return (
    <Footer>
      {invoice.balance > 0 && (
        <Button label={t('invoices.record')} onPress={() => setDialog('pay')} />
      )}
      <Row spread>
        <Button kind="text" label={t('invoices.email')} onPress={() => setDialog('email')} />
        <Button kind="danger" label={t('invoices.void')} onPress={() => setDialog('void')} />
      </Row>
      {dialog === 'pay' && <PaymentDialog invoice={invoice} formats={formats} onClose={close} />}
      {dialog === 'email' && (
        <EmailDialog key={customer?.email} invoice={invoice} to={customer?.email} onClose={close} />
      )}
      {dialog === 'void' && (
        <ConfirmDialog
          title={t('invoices.voidQuestion')}
          message={t('invoices.voidMessage')}
          confirmLabel={t('invoices.void')}
          onConfirm={() => calls.void(invoice)}
          onClose={close}
        />
      )}
    </Footer>
  );
}
