import { ratesInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import FormSection from '../../../components/form/FormSection';
import SettingsGroup from '../../settings/SettingsGroup';
import RatesRow from './RatesRow';

/**
 * The rates' list called `name`, with a last row that adds `blank`. `rowOf(rate)` gives a row's
 * label and hint, `valuesOf` and `rateOf` go to and from its form, and `children(field)` draws that.
 */
export default function RateList({
  rates,
  name,
  title,
  addLabel,
  blank,
  rowOf,
  valuesOf,
  rateOf,
  children,
}) {
  const list = rates[name];
  const ratesWith = (index, ...rate) => ({ ...rates, [name]: list.toSpliced(index, 1, ...rate) });

  // A fault of the whole list is a repeat, which is shown at the vehicle type.
  const fieldsOf = (form, index) => (key) => {
    const isRepeat = key === 'vehicleType' && String(form.faultyFields) === name;
    const { error } = form.field(isRepeat ? name : `${name}.${index}.${key}`);
    return { ...form.field(key), error };
  };

  return (
    <FormSection title={title}>
      <SettingsGroup>
        {[...list, blank].map((rate, index) => (
          <RatesRow
            key={rate === blank ? 'new' : index}
            {...(rate === blank ? { icon: 'plus', label: addLabel } : rowOf(rate))}
            values={valuesOf(rate)}
            read={(values) => check(ratesInput, ratesWith(index, rateOf(values)))}
            ratesWithout={rate === blank ? null : () => ratesWith(index)}
          >
            {(form) => children(fieldsOf(form, index))}
          </RatesRow>
        ))}
      </SettingsGroup>
    </FormSection>
  );
}
