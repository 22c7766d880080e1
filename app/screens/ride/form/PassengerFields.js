import { useTranslation } from 'react-i18next';
import { signTextFor } from '../../../../rules/input/reservation';
import { useIsDense } from '../../../components/form/dense';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';

export default function PassengerFields({ form: { field, values }, besideNotes }) {
  const { t } = useTranslation();
  const followedSign = signTextFor(values.passengerName.trim() || values.customerName.trim());
  return (
    <FormSection title={t('form.passenger')}>
      <FieldRow least={useIsDense() ? [160, 125, 115, 50, 140] : [240, 240, 130, 130, 240]}>
        <TextField
          label={t('form.passengerName')}
          icon="account-star-outline"
          kind="name"
          placeholder={t('form.sameAsCustomer')}
          {...field('passengerName')}
        />
        <TextField
          label={t('form.passengerPhone')}
          icon="phone-outline"
          kind="phone"
          {...field('passengerPhone')}
        />
        <TextField
          label={t('form.passengerCount')}
          icon="account-multiple-outline"
          kind="number"
          selectTextOnFocus
          {...field('passengerCount')}
        />
        <TextField
          label={t('form.bags')}
          icon="bag-suitcase-outline"
          kind="number"
          {...field('bags')}
        />
        <TextField
          label={t('form.signText')}
          icon="card-text-outline"
          kind="name"
          placeholder={followedSign}
          {...field('signText')}
          value={values.signText ?? followedSign}
        />
      </FieldRow>
      <FieldRow>
        <TextField label={t('form.passengerNotes')} multiline {...field('passengerNotes')} />
        {besideNotes}
      </FieldRow>
    </FormSection>
  );
}
