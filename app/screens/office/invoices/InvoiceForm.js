import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';
import { totalsOf } from '../../../../rules/billing/invoice';
import { invoiceFormInput, sumsInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import { addDays } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FieldRow from '../../../components/form/FieldRow';
import FormFooter from '../../../components/form/FormFooter';
import FormSection from '../../../components/form/FormSection';
import MomentField from '../../../components/form/MomentField';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import Row from '../../../components/Row';
import Scroll from '../../../components/Scroll';
import { newId } from '../../../device/ids';
import { useToday } from '../../../services/clock.service';
import { useInvoiceCalls } from '../../../services/invoices.service';
import { useLatest } from '../../../services/latest';
import { useBillingFormatsFor } from '../useBillingFormats';
import AmountRow from './AmountRow';
import LineFields from './LineFields';
import UnbilledRides from './UnbilledRides';

const contentOf = ({ taxPercent, dueOn, billTo, lines }) => [
  taxPercent,
  dueOn,
  billTo,
  lines.map((line) => [line.description, line.amount, line.untaxed, line.reservationId]),
];

export default function InvoiceForm({ customerId, rates, billTo = '' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatsFor = useBillingFormatsFor();
  const today = useToday();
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
    initialValues: {
      customerId,
      lines: [],
      billTo,
      dueOn: addDays(today, rates.dueDays),
      ...termsOf(rates),
    },
    labelOf: (name) => t(`rates.${name}`),
    read: (values) => check(invoiceFormInput, draftOf(values)),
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
  const { currency, taxPercent, dueOn } = form.values;
  const formats = formatsFor(currency);
  const { value: lines, onChange: setLines, error: linesFault } = form.field('lines');
  // Such as no lines at all, or a ride that a colleague has just billed: no field shows those.
  const isListFault = String(form.faultyFields) === 'lines';
  const addLines = (added) => setLines([...lines, ...added]);
  const addLine = (description, amount) => addLines([{ key: newId(), description, amount }]);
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
              hasTax={/[1-9]/.test(taxPercent)}
              readOnly={form.isSubmitting}
              setValues={form.formik.setValues}
            />
          ))}
          <Row spread>
            <Button
              kind="text"
              icon="plus"
              label={t('invoices.addLine')}
              onPress={() => addLine('', '')}
            />
            <Button
              kind="text"
              icon="minus"
              label={t('invoices.addDiscount')}
              onPress={() => addLine(t('invoices.discount'), '-')}
            />
          </Row>
        </FormSection>
        <FormSection title={t('invoices.terms')}>
          <FieldRow>
            <TextField label={t('rates.taxPercent')} kind="decimal" {...form.field('taxPercent')} />
            <MomentField
              mode="date"
              label={t('invoices.dueOn')}
              hint={dueOn !== '' && dueOn < today && t('invoices.duePast')}
              {...form.field('dueOn')}
            />
          </FieldRow>
          <TextField label={t('invoices.address')} multiline {...form.field('billTo')} />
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
