import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/limits';
import Button from '../../../components/Button';
import AddressField, { BLANK_ADDRESS } from '../../../components/form/AddressField';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';

export default function RouteFields({ form: { field } }) {
  const { t } = useTranslation();
  const { value: stops, onChange: setStops } = field('stops');
  return (
    <FormSection title={t('form.route')}>
      <AddressField
        label={t('form.pickup')}
        icon="navigation-variant-outline"
        {...field('pickup')}
      />
      {stops.map((_, index) => (
        <AddressField
          key={index}
          label={t('common.stop', { number: index + 1 })}
          icon="circle-medium"
          trailing={
            <IconButton
              icon="close"
              tone="muted"
              label={t('form.removeStop', { number: index + 1 })}
              onPress={() => setStops(stops.filter((stop, other) => other !== index))}
            />
          }
          {...field(`stops.${index}`)}
        />
      ))}
      <Row wrap>
        <Button
          kind="text"
          icon="plus"
          label={t('form.addStop')}
          disabled={stops.length >= LIMITS.stops}
          onPress={() => setStops([...stops, BLANK_ADDRESS])}
        />
      </Row>
      <AddressField label={t('form.dropoff')} icon="map-marker-outline" {...field('dropoff')} />
      <TextField
        label={t('form.flightNumber')}
        icon="airplane"
        autoCapitalize="characters"
        autoCorrect={false}
        {...field('flightNumber')}
      />
    </FormSection>
  );
}
