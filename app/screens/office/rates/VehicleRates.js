import { useTranslation } from 'react-i18next';
import { vehicleOf } from '../../../../rules/billing/quote';
import TextField from '../../../components/form/TextField';
import VehicleTypeField from '../../../components/form/VehicleTypeField';
import { useCompany } from '../../../services/account.service';
import useBillingFormats from '../useBillingFormats';
import RateList from './RateList';

export default function VehicleRates({ rates }) {
  const { t } = useTranslation();
  const { vehicleTypes } = useCompany();
  const formats = useBillingFormats(rates.currency);
  const unpriced = vehicleTypes.find((vehicleType) => !vehicleOf(rates, { vehicleType }));
  return (
    <RateList
      rates={rates}
      name="vehicles"
      title={t('rates.vehicles')}
      addLabel={t('rates.addVehicle')}
      blank={{ vehicleType: unpriced ?? '', seats: '', hourly: null, minHours: 1 }}
      rowOf={(rate) => ({
        icon: 'car-outline',
        label: rate.vehicleType,
        hint: formats.vehicleRate(rate),
      })}
      valuesOf={({ vehicleType, seats, hourly, minHours }, { typed, decimal }) => ({
        vehicleType,
        seats: String(seats),
        hourly: typed(hourly),
        minHours: decimal(minHours),
      })}
      rateOf={(values, { read }) => ({ ...values, hourly: read(values.hourly) })}
    >
      {(field, currency) => (
        <>
          <VehicleTypeField types={vehicleTypes} {...field('vehicleType')} />
          <TextField label={t('rates.seats')} kind="number" {...field('seats')} />
          <TextField
            label={t('rates.hourly', { currency })}
            kind="decimal"
            placeholder={t('booking.onRequest')}
            {...field('hourly')}
          />
          <TextField label={t('rates.minHours')} kind="decimal" {...field('minHours')} />
        </>
      )}
    </RateList>
  );
}
