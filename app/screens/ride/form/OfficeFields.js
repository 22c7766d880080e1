import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow';
import TextField from '../../../components/form/TextField';
import { PriceField } from '../../office/rates/formPrice';

export function BillingFields({ form }) {
  const { t } = useTranslation();
  return (
    <FieldRow least={120}>
      {PriceField && <PriceField form={form} />}
      <TextField
        label={t('form.reference')}
        icon="pound"
        placeholder={t('form.referenceHint')}
        {...form.field('reference')}
      />
    </FieldRow>
  );
}

export function OfficeNotesField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('form.officeNotes')}
      note={t('form.notForDrivers')}
      multiline
      {...form.field('officeNotes')}
    />
  );
}
