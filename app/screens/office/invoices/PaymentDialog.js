import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAYMENT_METHODS } from '../../../../rules/billing/invoice';
import { paymentInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import Choices from '../../../components/Choices';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import { newId } from '../../../device/ids';
import { useInvoiceCalls } from '../../../services/invoices.service';

export default function PaymentDialog({ invoice, formats, onClose }) {
  const { t } = useTranslation();
  const { pay } = useInvoiceCalls();
  const [id] = useState(newId);
  const form = useForm({
    initialValues: { amount: formats.typed(invoice.balance), method: 'card' },
    read: ({ amount, method }) => check(paymentInput, { id, method, amount: formats.read(amount) }),
    onSubmit: (payment) => pay(invoice, payment).then(onClose),
  });
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: t(`invoices.paidBy.${value}`) }));
  return (
    <FormDialog title={t('invoices.record')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('invoices.amount', { currency: invoice.currency })}
        kind="decimal"
        {...form.field('amount')}
      />
      <Choices label={t('invoices.method')} options={methods} {...form.field('method')} />
    </FormDialog>
  );
}
