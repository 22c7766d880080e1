import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../../rules/limits';
import Button from '../../../components/Button';
import AddressField, { BLANK_ADDRESS } from '../../../components/form/AddressField';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import IconButton from '../../../components/IconButton';
import { space } from '../../../constants/theme';

export default function RouteFields({ form: { field } }) {
  const { t } = useTranslation();
  const { value: stops, onChange: setStops } = field('stops');
  return (
    <FormSection title={t('form.route')}>
      <FieldRow least={220}>
        <AddressField
          label={t('form.pickup')}
          icon="navigation-variant-outline"
          {...field('pickup')}
        />
        {stops.map((stop, index) => (
          <AddressField
            key={index}
            label={t('common.stop', { number: index + 1 })}
            icon="circle-medium"
            autoFocus={!stop.text}
            trailing={
              <IconButton
                icon="close"
                tone="muted"
                label={t('form.removeStop', { number: index + 1 })}
                onPress={() => setStops(stops.filter((_, other) => other !== index))}
              />
            }
            {...field(`stops.${index}`)}
          />
        ))}
        <AddressField label={t('form.dropoff')} icon="map-marker-outline" {...field('dropoff')} />
      </FieldRow>
      <Button
        kind="text"
        icon="plus"
        label={t('form.addStop')}
        disabled={stops.length >= LIMITS.stops}
        onPress={() => setStops([...stops, BLANK_ADDRESS])}
        style={styles.add}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginVertical: -space.small },
});
