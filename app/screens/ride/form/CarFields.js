import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { obstaclesTo } from '../../../../rules/availability';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import SelectField from '../../../components/form/SelectField';
import VehicleTypeField from '../../../components/form/VehicleTypeField';
import { useCompany } from '../../../services/account.service';
import NoDriversHint from '../NoDriversHint';
import BusyCheck from '../picker/BusyCheck';
import CarField, { useCarsOnOffer } from '../picker/CarField';
import FitHint from '../picker/FitHint';
import Obstacles from '../picker/Obstacles';
import useDriverOptions from '../picker/useDriverOptions';
import LaterClashes from './LaterClashes';
import { bookedTimeOf } from './values';

/** What decides who can take the ride, as far as the form says yet: a list of one, once it has a time. */
function useRidesAsTyped({ values, base }, saved) {
  const { vehicleType, carId } = values;
  const orderKey = JSON.stringify({
    id: saved?.id ?? base.id,
    status: saved?.status,
    ...bookedTimeOf(values, saved),
    passengerCount: Number(values.passengerCount) || 1,
    vehicleType,
    carId,
  });
  const rides = useMemo(
    () => [JSON.parse(orderKey)].filter(({ pickupAt }) => pickupAt),
    [orderKey],
  );
  return { rides, orderKey };
}

export default function CarFields({ form, ride: saved, places, beside }) {
  const { t } = useTranslation();
  const { field, values } = form;
  const company = useCompany();
  const cars = useCarsOnOffer(values.carId);
  const { rides, orderKey } = useRidesAsTyped(form, saved);
  const { options, plan, check } = useDriverOptions(rides, { orderKey });
  // A ride keeps a driver who has since been disabled.
  const isListed = !saved?.driverId || options.some(({ value }) => value === saved.driverId);
  const drivers = isListed
    ? options
    : [{ value: saved.driverId, label: saved.driverName }, ...options];
  const usualCar = plan.usualCars.get(values.driverId);

  const against = (choice) => rides.flatMap((ride) => obstaclesTo(ride, choice, plan));
  const obstacles = against(values);
  const laterDays = [...new Set(places.map(({ day }) => day))].slice(1);
  const repeats = rides.length > 0 && laterDays.length > 0;

  function hintOf({ id }) {
    const fit = { obstacles: against({ carId: id }) };
    return fit.obstacles.length > 0 && <FitHint fit={fit} rides={rides} />;
  }

  return (
    <FormSection title={t('form.car')}>
      <FieldRow least={beside ? [115, 160, 140, 250] : 180}>
        <VehicleTypeField types={company.vehicleTypes} {...field('vehicleType')} />
        <SelectField
          label={t('common.driver')}
          icon="steering"
          options={drivers}
          {...field('driverId')}
        />
        {cars.length > 0 && (
          <CarField
            label={t('form.carId')}
            cars={cars}
            blankLabel={t('planning.driversUsual', {
              context: usualCar && 'named',
              car: usualCar?.name,
            })}
            hintOf={hintOf}
            {...field('carId')}
          />
        )}
        {beside}
      </FieldRow>
      {obstacles.length > 0 && (
        <Callout role="status">
          <Obstacles obstacles={obstacles} />
        </Callout>
      )}
      {values.driverId ? <BusyCheck check={check} /> : null}
      {repeats && check.isLoaded && values.driverId ? (
        <LaterClashes ride={rides[0]} driverId={values.driverId} days={laterDays} plan={plan} />
      ) : null}
      {repeats && (values.carId || usualCar) ? (
        <AppText variant="small" tone="muted">
          {t('series.carUnchecked')}
        </AppText>
      ) : null}
      <NoDriversHint />
    </FormSection>
  );
}
