import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import SaveOutcome from '../../../components/form/SaveOutcome';
import TextField from '../../../components/form/TextField';
import PickupFields from './PickupFields';
import Quote from './Quote';
import TripFields from './TripFields';
import useBookingForm from './useBookingForm';

export default function BookingForm({ companyId, offer, onBooked }) {
  const { t } = useTranslation();
  const { form, quote } = useBookingForm(companyId, offer, onBooked);
  const { field } = form;
  return (
    <>
      <TripFields form={form} offer={offer} />
      {form.values.kind !== null && <Quote query={quote} offer={offer} />}
      <PickupFields form={form} company={offer.company} />
      <FormSection title={t('booking.you')}>
        <TextField
          label={t('customers.name')}
          icon="account-outline"
          kind="name"
          autoComplete="name"
          {...field('customerName')}
        />
        <TextField
          label={t('customers.email')}
          icon="email-outline"
          kind="email"
          autoComplete="email"
          {...field('customerEmail')}
        />
        <TextField
          label={t('customers.phone')}
          icon="phone-outline"
          kind="phone"
          autoComplete="tel"
          {...field('customerPhone')}
        />
        <TextField
          label={t('form.passengerName')}
          kind="name"
          placeholder={t('booking.ifNotYou')}
          {...field('passengerName')}
        />
        <TextField label={t('form.passengerNotes')} multiline {...field('passengerNotes')} />
      </FormSection>
      <SaveOutcome form={form} />
      <Button
        label={t('booking.submit')}
        busy={form.isSubmitting}
        disabled={form.mustWait}
        onPress={form.submit}
      />
    </>
  );
}
