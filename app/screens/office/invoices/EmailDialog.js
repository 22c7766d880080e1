import { useTranslation } from 'react-i18next';
import { invoiceEmailInput } from '../../../../rules/input/billing';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import { useFeaturesQuery } from '../../../services/account.service';
import { useInvoiceCalls } from '../../../services/invoices.service';

export default function EmailDialog({ invoice, to = '', onClose }) {
  const { t } = useTranslation();
  const { email } = useInvoiceCalls();
  const { data: features } = useFeaturesQuery();
  const form = useForm({
    initialValues: { to },
    schema: invoiceEmailInput,
    onSubmit: (recipient) => email(invoice, recipient).then(onClose),
  });
  const frame = { title: t('invoices.email'), onClose };

  if (features && !(features.mail && features.publicUrl)) {
    return (
      <Dialog {...frame} actions={<Button label={t('common.done')} onPress={onClose} />}>
        <AppText tone="muted">{t('invoices.faults.noMail')}</AppText>
      </Dialog>
    );
  }
  return (
    <FormDialog {...frame} form={form} submitLabel={t('invoices.send')}>
      <TextField
        autoFocus
        label={t('customers.email')}
        kind="email"
        onSubmitEditing={form.submit}
        {...form.field('to')}
      />
    </FormDialog>
  );
}
