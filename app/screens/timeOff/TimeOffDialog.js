import { useTranslation } from 'react-i18next';
import { line } from '../../../locales/formats';
import CheckField from '../../components/form/CheckField';
import FieldRow from '../../components/form/FieldRow';
import FormDialog from '../../components/form/FormDialog';
import MomentField from '../../components/form/MomentField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import { useCompany } from '../../services/account.service';
import { useFormats } from '../../services/language';
import { useLatest } from '../../services/latest';
import { useCarsQuery, usePlanningCalls } from '../../services/planning.service';
import { useDrivers } from '../../services/team.service';
import RidesDuring from './RidesDuring';
import { blankValues, ownerValue, readValues, valuesOf } from './timeOffValues';

const LABELS = {
  timezone: 'form.timezone',
  owner: 'planning.timeOff.who',
  isWholeDays: 'planning.timeOff.wholeDays',
  from: 'planning.timeOff.from',
  to: 'planning.timeOff.until',
  note: 'planning.timeOff.note',
};

function useOwnerOptions() {
  const drivers = useDrivers() ?? [];
  const { data: cars = [] } = useCarsQuery();
  return [
    ...drivers.map(({ id, displayName }) => ({
      value: ownerValue({ memberId: id }),
      label: displayName,
    })),
    ...cars
      .filter(({ active }) => active)
      .map(({ id, name, vehicleType }) => ({
        value: ownerValue({ carId: id }),
        label: name,
        aside: vehicleType,
      })),
  ];
}

/** Edits `timeOff`, or adds some on `day`, for an `owner` (`{memberId}` or `{carId}`) if one is given. */
export default function TimeOffDialog({ timeOff, day, owner, onClose }) {
  const { t } = useTranslation();
  const { timezone } = useCompany();
  const { saveTimeOff } = usePlanningCalls();
  const formats = useFormats();
  const latest = useLatest();
  const owners = useOwnerOptions();
  const read = (values) => readValues(values, timezone);
  const form = useForm({
    stored: timeOff,
    initialValues: {
      timezone,
      ...(timeOff ? valuesOf(timeOff, timezone) : blankValues(day, owner)),
    },
    async load({ id, stored: known, isInDoubt }) {
      const { timeOff: all } = known || isInDoubt ? await latest('/time-off') : {};
      const stored = all?.find((other) => other.id === (known?.id ?? id));
      const period = stored && {
        ...stored,
        start: Date.parse(stored.from),
        end: Date.parse(stored.to),
      };
      return { stored, values: { timezone, ...(stored && valuesOf(period, timezone)) } };
    },
    labelOf: (name) => t(LABELS[name]),
    textOf: (name, value) =>
      value.day
        ? line(formats.day(value.day), value.clock && formats.clock(value.clock))
        : owners.find((option) => option.value === value)?.label,
    read,
    onSubmit: (value, { id }) => saveTimeOff({ ...value, id: timeOff?.id ?? id }).then(onClose),
  });
  const { values, field } = form;
  const entered = read(values).value;

  function setFirstDay(first) {
    form.setValue('from.day', first);
    if (values.to.day === values.from.day) form.setValue('to.day', first);
  }

  return (
    <FormDialog
      title={t(timeOff ? 'planning.timeOff.edit' : 'planning.timeOff.add')}
      form={form}
      onClose={onClose}
    >
      <SelectField
        label={t(owners.some(({ aside }) => aside) ? 'planning.timeOff.who' : 'common.driver')}
        icon="steering"
        options={owners}
        {...field('owner')}
      />
      <CheckField label={t('planning.timeOff.wholeDays')} {...field('isWholeDays')} />
      <FieldRow least={150}>
        <MomentField
          mode="date"
          label={t('planning.timeOff.firstDay')}
          {...field('from.day')}
          onChange={setFirstDay}
        />
        {!values.isWholeDays && (
          <MomentField mode="time" label={t('planning.timeOff.from')} {...field('from.clock')} />
        )}
      </FieldRow>
      <FieldRow least={150}>
        <MomentField mode="date" label={t('planning.timeOff.lastDay')} {...field('to.day')} />
        {!values.isWholeDays && (
          <MomentField mode="time" label={t('planning.timeOff.until')} {...field('to.clock')} />
        )}
      </FieldRow>
      <TextField
        label={t('planning.timeOff.note')}
        icon="note-text-outline"
        onSubmitEditing={form.submit}
        {...field('note')}
      />
      {entered && <RidesDuring timeOff={entered} />}
    </FormDialog>
  );
}
