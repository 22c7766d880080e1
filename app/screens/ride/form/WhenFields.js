import { useTranslation } from 'react-i18next';
import { parseDuration, typedDuration } from '../../../../rules/duration';
import { SERVICE_TYPES } from '../../../../rules/ride/fields';
import { cityOf } from '../../../../rules/time';
import { useIsDense } from '../../../components/form/dense';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import MomentField from '../../../components/form/MomentField';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';

export default function WhenFields({ form: { field, values } }) {
  const { t } = useTranslation();
  const isDense = useIsDense();
  const city = cityOf(values.timezone);
  const services = SERVICE_TYPES.map((value) => ({ value, label: t(`ride.service.${value}`) }));
  const understood = typedDuration(parseDuration(values.durationMin));
  return (
    <FormSection title={t('form.when', { city })}>
      <FieldRow least={isDense ? [140, 140, 100, 140, 90] : 150}>
        <MomentField mode="date" label={t('form.pickupDay')} {...field('pickupAt.day')} />
        <MomentField
          mode="time"
          label={t('form.pickupClock')}
          note={isDense && city}
          {...field('pickupAt.clock')}
        />
        <TextField
          label={t('form.durationMin')}
          note={understood !== values.durationMin && understood}
          icon="timer-sand"
          autoCorrect={false}
          selectTextOnFocus
          onBlur={() => understood && field('durationMin').onChange(understood)}
          {...field('durationMin')}
        />
        <SelectField label={t('form.serviceType')} options={services} {...field('serviceType')} />
        <TextField
          label={t('form.flightNumber')}
          icon="airplane"
          autoCapitalize="characters"
          autoCorrect={false}
          {...field('flightNumber')}
        />
      </FieldRow>
    </FormSection>
  );
}
