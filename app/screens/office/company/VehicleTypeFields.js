import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/limits';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';

export default function VehicleTypeFields({ field }) {
  const { t } = useTranslation();
  const { value: types, onChange: setTypes } = field('vehicleTypes');
  return (
    <FormSection title={t('settings.company.vehicleTypes')}>
      {types.map((type, index) => (
        <TextField
          key={index}
          label={t('settings.company.vehicleType', { number: index + 1 })}
          icon="car-outline"
          autoFocus={type === ''}
          trailing={
            <IconButton
              icon="close"
              tone="muted"
              label={t('settings.company.removeVehicleType', { number: index + 1 })}
              onPress={() => setTypes(types.filter((_, other) => other !== index))}
            />
          }
          {...field(`vehicleTypes.${index}`)}
        />
      ))}
      {types.length < LIMITS.vehicleTypes && (
        <Row>
          <Button
            kind="text"
            icon="plus"
            label={t('settings.company.addVehicleType')}
            onPress={() => setTypes([...types, ''])}
          />
        </Row>
      )}
    </FormSection>
  );
}
