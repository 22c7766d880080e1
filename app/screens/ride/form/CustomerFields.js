import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';

export default function CustomerFields({ form: { field }, onLayout }) {
  const { t } = useTranslation();
  return (
    <FormSection title={t('common.customer')} onLayout={onLayout}>
      <TextField
        label={t('form.customerName')}
        icon="account-outline"
        kind="name"
        {...field('customerName')}
      />
      <FieldRow>
        <TextField
          label={t('form.customerPhone')}
          icon="phone-outline"
          kind="phone"
          {...field('customerPhone')}
        />
        <TextField
          label={t('form.customerEmail')}
          icon="email-outline"
          kind="email"
          {...field('customerEmail')}
        />
      </FieldRow>
    </FormSection>
  );
}
