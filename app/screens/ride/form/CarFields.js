import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import SelectField from '../../../components/form/SelectField';
import { useCompany } from '../../../services/account.service';
import NoDriversHint from '../NoDriversHint';
import useDriverOptions from '../useDriverOptions';

export default function CarFields({ form: { field, values }, ride, onLayout }) {
  const { t } = useTranslation();
  // A ride keeps its vehicle type after the company stops offering it.
  const types = new Set([...useCompany().vehicleTypes, values.vehicleType].filter(Boolean));
  const vehicles = Array.from(types, (type) => ({ value: type, label: type }));
  const drivers = useDriverOptions(ride ?? {});
  return (
    <FormSection title={t('form.car')} onLayout={onLayout}>
      <FieldRow>
        <SelectField
          label={t('form.vehicleType')}
          icon="car-outline"
          options={vehicles}
          {...field('vehicleType')}
        />
        <SelectField
          label={t('common.driver')}
          icon="steering"
          options={drivers}
          {...field('driverId')}
        />
      </FieldRow>
      <NoDriversHint />
    </FormSection>
  );
}
