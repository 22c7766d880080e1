import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';
import { totalsOf } from '../../../../rules/billing/invoice';
import { invoiceInput, sumsInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormFooter from '../../../components/form/FormFooter';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import Scroll from '../../../components/Scroll';
import { newId } from '../../../device/ids';
import { useInvoiceCalls } from '../../../services/invoices.service';
import { useLatest } from '../../../services/latest';
import { useBillingFormatsFor } from '../useBillingFormats';
import AmountRow from './AmountRow';
import LineFields from './LineFields';
import UnbilledRides from './UnbilledRides';

const contentOf = ({ taxPercent, lines }) => [
  taxPercent,
  lines.map(({ description, amount, reservationId }) => [description, amount, reservationId]),
];

export default function InvoiceForm({ customerId, rates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatsFor = useBillingFormatsFor();
  const latest = useLatest();
  const { issue } = useInvoiceCalls();

  const termsOf = ({ currency, taxPercent }) => ({
    currency,
    taxPercent: formatsFor(currency).decimal(taxPercent),
  });
  function draftOf(values) {
    const { read } = formatsFor(values.currency);
    return {
      ...values,
      lines: values.lines.map((line) => ({ ...line, amount: read(line.amount) })),
    };
  }
  const form = useForm({
    initialValues: { customerId, lines: [], ...termsOf(rates) },
    labelOf: (name) => t(`rates.${name}`),
    read: (values) => check(invoiceInput, draftOf(values)),
    async load({ id, isInDoubt }) {
      const stored = isInDoubt && (await latest(`/invoices/${id}`));
      return stored ? { stored } : { values: termsOf(await latest('/rates')) };
    },
    async onSubmit(draft, { id }) {
      const invoice = await issue({ ...draft, id });
      if (dequal(contentOf(invoice), contentOf(draft))) return invoice;
      const total = formatsFor(invoice.currency).money(invoice.total);
      throw new Error(t('saving.notApplied.invoice', { number: invoice.number, total }));
    },
  });
  const { currency } = form.values;
  const formats = formatsFor(currency);
  const { value: lines, onChange: setLines, error: linesFault } = form.field('lines');
  // Such as no lines at all, or a ride that a colleague has just billed: no field shows those.
  const isListFault = String(form.faultyFields) === 'lines';
  const addLines = (added) => setLines([...lines, ...added]);
  const { value: sums } = check(sumsInput, draftOf(form.values));

  return (
    <>
      <Scroll>
        <UnbilledRides customerId={customerId} lines={lines} formats={formats} onAdd={addLines} />
        <FormSection title={t('invoices.lines')}>
          {lines.map((line, index) => (
            <LineFields
              key={line.key}
              line={line}
              index={index}
              currency={currency}
              formats={formats}
              descriptionFault={form.field(`lines.${index}.description`).error}
              amountFault={form.field(`lines.${index}.amount`).error}
              readOnly={form.isSubmitting}
              setValues={form.formik.setValues}
            />
          ))}
          <Button
            kind="text"
            icon="plus"
            label={t('invoices.addLine')}
            onPress={() => addLines([{ key: newId(), description: '', amount: '' }])}
          />
          <TextField label={t('rates.taxPercent')} kind="decimal" {...form.field('taxPercent')} />
        </FormSection>
        {sums &&
          formats
            .totalRows(totalsOf(sums.lines, sums.taxPercent))
            .map((row) => <AmountRow key={row.label} {...row} />)}
        <AppText variant="small" tone="muted">
          {t('invoices.issueHint')}
        </AppText>
      </Scroll>
      <FormFooter
        form={isListFault ? { ...form, error: { message: linesFault } } : form}
        submitLabel={t('invoices.issue')}
        onSaved={({ id }) => navigation.replace('Invoice', { id })}
      />
    </>
  );
}
