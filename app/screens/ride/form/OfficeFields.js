import { useTranslation } from 'react-i18next';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';

export default function OfficeFields({ form: { field } }) {
  const { t } = useTranslation();
  return (
    <FormSection title={t('form.officeOnly')}>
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
