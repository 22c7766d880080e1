import { useTranslation } from 'react-i18next';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';

export default function OfficeFields({ form: { field }, onLayout }) {
  const { t } = useTranslation();
  return (
    <FormSection title={t('form.officeOnly')} onLayout={onLayout}>
      <TextField
        label={t('form.reference')}
        icon="pound"
        placeholder={t('form.referenceHint')}
        {...field('reference')}
      />
      <TextField label={t('form.officeNotes')} multiline {...field('officeNotes')} />
    </FormSection>
  );
}
