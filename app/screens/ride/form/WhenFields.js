import { useTranslation } from 'react-i18next';
import { SERVICE_TYPES } from '../../../../rules/ride/fields';
import { cityOf } from '../../../../rules/time';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import MomentField from '../../../components/form/MomentField';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';

export default function WhenFields({ form: { field, values } }) {
  const { t } = useTranslation();
  const city = cityOf(values.timezone);
  const services = SERVICE_TYPES.map((value) => ({ value, label: t(`ride.service.${value}`) }));
  return (
    <FormSection title={t('form.when', { city })}>
      <FieldRow least={150}>
        <MomentField mode="date" label={t('form.pickupDay')} {...field('pickupAt.day')} />
        <MomentField mode="time" label={t('form.pickupClock')} {...field('pickupAt.clock')} />
      </FieldRow>
      <FieldRow least={150}>
        <SelectField label={t('form.serviceType')} options={services} {...field('serviceType')} />
        <TextField
          label={t('form.durationMin')}
          icon="timer-sand"
          kind="number"
          selectTextOnFocus
          {...field('durationMin')}
        />
      </FieldRow>
    </FormSection>
  );
}
