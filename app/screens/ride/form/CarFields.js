import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import SelectField from '../../../components/form/SelectField';
import VehicleTypeField from '../../../components/form/VehicleTypeField';
import { useCompany } from '../../../services/account.service';
import BusyCheck from '../BusyCheck';
import NoDriversHint from '../NoDriversHint';
import useDriverOptions from '../useDriverOptions';
import { bookedTimeOf } from './values';

export default function CarFields({ form: { field, values, base }, ride }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { options: drivers, check } = useDriverOptions({
    id: base.id,
    ...ride,
    ...bookedTimeOf(values, ride),
  });
  const chosen = drivers.find(({ value }) => value === values.driverId);
  return (
    <FormSection title={t('form.car')}>
      <FieldRow>
        <VehicleTypeField types={company.vehicleTypes} {...field('vehicleType')} />
        <SelectField
          label={t('common.driver')}
          icon="steering"
          options={drivers}
          {...field('driverId')}
        />
      </FieldRow>
      {chosen?.hint && (
        <Callout role="status">
          <AppText variant="small" tone="amber" bold>
            {chosen.label}: {chosen.hint}
          </AppText>
          <AppText variant="small">{t('board.picker.overlap')}</AppText>
        </Callout>
      )}
      {values.driverId ? <BusyCheck check={check} /> : null}
      <NoDriversHint />
    </FormSection>
  );
}
