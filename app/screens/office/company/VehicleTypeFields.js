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
  const { value: renames = [], onChange: setRenames } = field('renamedTypes');

  // Rates follow a renamed type, so the server is told which names were typed over and which removed.
  function rename(index, to) {
    const earlier = renames.find((it) => it.to === types[index]);
    const from = earlier?.from ?? types[index];
    setRenames([...renames.filter((it) => it !== earlier), { from, to }]);
    setTypes(types.with(index, to));
  }

  function remove(index) {
    setRenames(renames.filter(({ to }) => to !== types[index]));
    setTypes(types.toSpliced(index, 1));
  }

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
              onPress={() => remove(index)}
            />
          }
          {...field(`vehicleTypes.${index}`)}
          onChange={(to) => rename(index, to)}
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
