import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';
import { PriceField } from '../../office/rates/formPrice';

export default function OfficeFields({ form }) {
  const { t } = useTranslation();
  return (
    <FormSection title={t('form.officeOnly')}>
      <FieldRow least={[150, 250, 260]}>
        {PriceField && <PriceField form={form} />}
        <TextField
          label={t('form.reference')}
          icon="pound"
          placeholder={t('form.referenceHint')}
          {...form.field('reference')}
        />
        <TextField
          label={t('form.officeNotes')}
          note={t('form.notForDrivers')}
          multiline
          {...form.field('officeNotes')}
        />
      </FieldRow>
    </FormSection>
  );
}
