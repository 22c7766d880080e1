import { useTranslation } from 'react-i18next';
import SelectField from './SelectField';

/** One of `types`, or the type that is already there, if it has since been dropped from them. */
export default function VehicleTypeField({ types, ...field }) {
  const { t } = useTranslation();
  const offered = new Set([...types, field.value].filter(Boolean));
  const options = Array.from(offered, (type) => ({ value: type, label: type }));
  return (
    <SelectField label={t('form.vehicleType')} icon="car-outline" options={options} {...field} />
  );
}
