import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { PAYMENT_METHODS } from '../../../../rules/billing/invoice';
import { paymentInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import Choices from '../../../components/Choices';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import { useInvoiceCalls } from '../../../services/invoices.service';
import { useLatest } from '../../../services/latest';

export default function PaymentDialog({ invoice, formats, onClose }) {
  const { t } = useTranslation();
  const { pay } = useInvoiceCalls();
  const latest = useLatest();
  const form = useForm({
    initialValues: {
      amount: formats.typed(invoice.balance),
      method: 'card',
      // A colleague may be recording the same payment.
      balance: formats.money(invoice.balance),
    },
    labelOf: () => t('invoices.balance'),
    read: ({ amount, method }) => check(paymentInput, { method, amount: formats.read(amount) }),
    async load({ id }) {
      const { payments, balance } = await latest(`/invoices/${invoice.id}`);
      const stored = payments.find((payment) => payment.id === id);
      return stored ? { stored } : { values: { balance: formats.money(balance) } };
    },
    async onSubmit(typed, { id }) {
      const { payments } = await pay(invoice, { ...typed, id });
      const { amount, method } = payments.find((payment) => payment.id === id);
      if (amount === typed.amount && method === typed.method) return onClose();
      const payment = line(formats.money(amount), t(`invoices.paidBy.${method}`));
      throw new Error(t('saving.notApplied.payment', { payment }));
    },
  });
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: t(`invoices.paidBy.${value}`) }));
  return (
    <FormDialog title={t('invoices.record')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('invoices.amount', { currency: invoice.currency })}
        kind="decimal"
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      <Choices label={t('invoices.method')} options={methods} {...form.field('method')} />
    </FormDialog>
  );
}
