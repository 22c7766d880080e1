import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { totalsOf } from '../../../../rules/billing/invoice';
import { invoiceInput, sumsInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import Footer from '../../../components/Footer';
import FormSection from '../../../components/form/FormSection';
import LeaveGuard from '../../../components/form/LeaveGuard';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import Scroll from '../../../components/Scroll';
import { newId } from '../../../device/ids';
import { useInvoiceCalls } from '../../../services/invoices.service';
import useBillingFormats from '../useBillingFormats';
import useFocusOnFault from '../useFocusOnFault';
import AmountRow from './AmountRow';
import LineFields from './LineFields';
import UnbilledRides from './UnbilledRides';

export default function InvoiceForm({ customerId, rates: { currency, taxPercent } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useBillingFormats(currency);
  const { issue } = useInvoiceCalls();
  const [id] = useState(newId);
  const [issued, setIssued] = useState(null);

  const draftOf = (values) => ({
    ...values,
    lines: values.lines.map((line) => ({ ...line, amount: formats.read(line.amount) })),
  });
  const form = useForm({
    initialValues: { id, customerId, lines: [], taxPercent: formats.decimal(taxPercent) },
    read: (values) => check(invoiceInput, draftOf(values)),
    onSubmit: (draft) => issue(draft).then(setIssued),
  });
  useFocusOnFault(form);
  const { value: lines, onChange: setLines, error: linesFault } = form.field('lines');
  // Such as no lines at all, or a ride that a colleague has just billed: no field shows those.
  const isListFault = String(form.faultyFields) === 'lines';
  const addLines = (added) => setLines([...lines, ...added]);
  const { value: sums } = check(sumsInput, draftOf(form.values));

  // In an effect, so that the guard on leaving has stood down.
  useEffect(() => {
    if (issued) navigation.replace('Invoice', { id: issued.id });
  }, [issued, navigation]);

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
      <Footer>
        <ErrorMessage error={isListFault ? { message: linesFault } : form.error} />
        <Button
          label={t('invoices.issue')}
          busy={form.isSubmitting || issued}
          onPress={form.submit}
        />
      </Footer>
      <LeaveGuard hasChanges={form.formik.dirty && !issued} />
    </>
  );
}
