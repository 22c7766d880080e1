import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { vehicleOf } from '../../../../rules/billing/quote';
import TextField from '../../../components/form/TextField';
import VehicleTypeField from '../../../components/form/VehicleTypeField';
import useBillingFormats from '../useBillingFormats';
import RateList from './RateList';

export default function RouteRates({ rates }) {
  const { t } = useTranslation();
  const formats = useBillingFormats(rates.currency);
  const types = rates.vehicles.map(({ vehicleType }) => vehicleType);
  return (
    <RateList
      rates={rates}
      name="routes"
      title={t('rates.routes')}
      addLabel={t('rates.addRoute')}
      blank={{ name: '', vehicleType: types[0], price: null }}
      rowOf={(rate) => ({
        icon: 'map-marker-path',
        label: rate.name,
        hint: line(
          rate.vehicleType,
          formats.money(rate.price),
          !vehicleOf(rates, rate) && t('rates.notOffered'),
        ),
      })}
      valuesOf={(rate, { typed }) => ({ ...rate, price: typed(rate.price) })}
      rateOf={(values, { read }) => ({ ...values, price: read(values.price) })}
    >
      {(field, currency) => (
        <>
          <TextField
            autoFocus
            label={t('rates.routeName')}
            placeholder={t('rates.routeExample')}
            {...field('name')}
          />
          <VehicleTypeField types={types} {...field('vehicleType')} />
          <TextField label={t('rates.priceIn', { currency })} kind="decimal" {...field('price')} />
        </>
      )}
    </RateList>
  );
}
