import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import SelectField from '../../../components/form/SelectField';
import { useCarsQuery } from '../../../services/planning.service';

/** The cars that can be chosen, with the one that is chosen even if it is retired. None in a firm without cars. */
export const useCarsOnOffer = (chosenId) =>
  (useCarsQuery().data ?? []).filter(({ id, active }) => active || id === chosenId);

/** One of `cars`, or none, which is called `blankLabel`. `hintOf(car)` says what speaks against one. */
export default function CarField({ cars, blankLabel, hintOf, ...field }) {
  const { t } = useTranslation();
  const options = cars.map((car) => ({
    value: car.id,
    label: car.name,
    otherNames: [car.plate],
    aside: line(car.vehicleType, t('planning.picker.seats', { count: car.seats })),
    hint: hintOf?.(car),
  }));
  return (
    <SelectField
      icon="car-key"
      options={[{ value: '', label: blankLabel }, ...options]}
      {...field}
    />
  );
}
