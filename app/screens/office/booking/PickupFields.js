import { useTranslation } from 'react-i18next';
import { cityOf } from '../../../../rules/time';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import MomentField from '../../../components/form/MomentField';
import TextField from '../../../components/form/TextField';

/** The addresses have no suggestions, which would be other customers' addresses. */
export default function PickupFields({ form: { field }, company }) {
  const { t } = useTranslation();
  return (
    <>
      <FormSection title={t('form.when', { city: cityOf(company.timezone) })}>
        <FieldRow least={150}>
          <MomentField mode="date" label={t('form.pickupDay')} {...field('pickupAt.day')} />
          <MomentField mode="time" label={t('form.pickupClock')} {...field('pickupAt.clock')} />
        </FieldRow>
      </FormSection>
      <FormSection title={t('form.route')}>
        <TextField label={t('form.pickup')} icon="near-me" kind="name" {...field('pickup')} />
        <TextField
          label={t('form.dropoff')}
          icon="map-marker-outline"
          kind="name"
          {...field('dropoff')}
        />
        <TextField
          label={t('form.flightNumber')}
          icon="airplane"
          autoCapitalize="characters"
          {...field('flightNumber')}
        />
      </FormSection>
    </>
  );
}
