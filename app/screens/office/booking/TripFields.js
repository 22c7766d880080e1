import { useTranslation } from 'react-i18next';
import { vehicleOf } from '../../../../rules/billing/quote';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import useBillingFormats from '../useBillingFormats';

const HOURS = Array.from({ length: 24 }, (_, index) => index + 1);

/** What the price depends on. */
export default function TripFields({ form: { field, values }, offer }) {
  const { t } = useTranslation();
  const formats = useBillingFormats(offer.currency, offer.company);
  const kinds = [
    ...offer.routes.map((label, value) => ({ value, label })),
    ...['hourly', 'other'].map((value) => ({ value, label: t(`booking.${value}`) })),
  ];
  const vehicles = offer.vehicles.map((rate) => ({
    value: rate.vehicleType,
    label: rate.vehicleType,
    hint: formats.vehicleRate(values.kind === 'hourly' ? rate : { ...rate, hourly: null }),
  }));
  const durations = HOURS.map((hours) => ({
    value: hours * 60,
    label: t('ride.format.hours', { hours }),
  }));
  const isCrowded = Number(values.passengerCount) > vehicleOf(offer, values)?.seats;

  return (
    <FormSection title={t('booking.trip')}>
      <SelectField
        label={t('booking.kind')}
        icon="map-marker-path"
        options={kinds}
        {...field('kind')}
      />
      {values.kind === 'hourly' && (
        <SelectField
          label={t('booking.hours')}
          icon="timer-sand"
          options={durations}
          {...field('durationMin')}
        />
      )}
      <FieldRow least={150}>
        {vehicles.length > 0 && (
          <SelectField
            label={t('form.vehicleType')}
            icon="car-outline"
            options={vehicles}
            {...field('vehicleType')}
          />
        )}
        <TextField
          label={t('form.passengerCount')}
          icon="account-multiple-outline"
          kind="number"
          selectTextOnFocus
          hint={isCrowded && t('booking.tooSmall')}
          {...field('passengerCount')}
        />
      </FieldRow>
    </FormSection>
  );
}
