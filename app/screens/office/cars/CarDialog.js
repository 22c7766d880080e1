import { useTranslation } from 'react-i18next';
import { carChangeInput } from '../../../../rules/input/planning';
import CheckField from '../../../components/form/CheckField';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useRecordForm, { typedValues } from '../../../components/form/useRecordForm';
import VehicleTypeField from '../../../components/form/VehicleTypeField';
import { useCompany } from '../../../services/account.service';
import { usePlanningCalls } from '../../../services/planning.service';

const LABELS = {
  name: 'planning.cars.name',
  plate: 'planning.cars.plate',
  vehicleType: 'form.vehicleType',
  seats: 'planning.cars.seats',
  active: 'planning.cars.inService',
};

/** Edits `car`, or without one adds a car. */
export default function CarDialog({ car, onClose }) {
  const { t } = useTranslation();
  const { vehicleTypes } = useCompany();
  const { addCar, changeCar } = usePlanningCalls();
  const form = useRecordForm(car, {
    blank: { vehicleType: vehicleTypes[0], active: true },
    urlOf: (id) => `/cars/${id}`,
    valuesOf: (latest) => typedValues(latest, Object.keys(LABELS)),
    labelOf: (name) => t(LABELS[name]),
    schema: carChangeInput,
    onSubmit: (details, { id, stored, changes }) =>
      (stored ? changeCar(stored, changes) : addCar({ ...details, id })).then(onClose),
  });
  const text = (name) => ({
    label: t(LABELS[name]),
    onSubmitEditing: form.submit,
    ...form.field(name),
  });
  return (
    <FormDialog
      title={t(car ? 'planning.cars.edit' : 'planning.cars.add')}
      form={form}
      onClose={onClose}
    >
      <TextField autoFocus icon="tag-outline" kind="name" {...text('name')} />
      <TextField icon="card-text-outline" autoCapitalize="characters" {...text('plate')} />
      <VehicleTypeField types={vehicleTypes} {...form.field('vehicleType')} />
      <TextField icon="seat-passenger" kind="number" {...text('seats')} />
      {car && (
        <CheckField
          label={t(LABELS.active)}
          hint={t('planning.cars.retiredHint')}
          {...form.field('active')}
        />
      )}
    </FormDialog>
  );
}
