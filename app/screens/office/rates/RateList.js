import { rateKey } from '../../../../rules/billing/quote';
import FormSection from '../../../components/form/FormSection';
import SettingsGroup from '../../settings/SettingsGroup';
import { useBillingFormatsFor } from '../useBillingFormats';
import RatesRow from './RatesRow';

/**
 * The rates' list called `name`, with a last row that adds `blank`. `rowOf(rate)` gives a row's
 * label and hint, `valuesOf` and `rateOf` go to and from its form with the currency's formats, and
 * `children(field, currency)` draws that.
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
  const formatsFor = useBillingFormatsFor();

  /** By name, since others may have changed the list. A rate that isn't in it goes at the end. */
  function placeOf(rate, latest) {
    const index = latest[name].findIndex((it) => rate !== blank && rateKey(it) === rateKey(rate));
    return index < 0 ? latest[name].length : index;
  }
  const replacing = (rate, latest, ...others) => ({
    [name]: latest[name].toSpliced(placeOf(rate, latest), 1, ...others),
  });
  function formValuesOf(rate, latest) {
    const { currency } = latest;
    const listed = latest[name][placeOf(rate, latest)];
    return {
      ...valuesOf(listed ?? rate, formatsFor(currency)),
      currency,
      isListed: Boolean(listed),
    };
  }

  // A fault of the whole list is a repeat, which is shown at the vehicle type.
  const fieldsOf = (form, index) => (key) => {
    const isRepeat = key === 'vehicleType' && String(form.faultyFields) === name;
    const { error } = form.field(isRepeat ? name : `${name}.${index}.${key}`);
    return { ...form.field(key), error };
  };

  return (
    <FormSection title={title}>
      <SettingsGroup>
        {[...rates[name], blank].map((rate) => (
          <RatesRow
            key={rate === blank ? 'new' : rateKey(rate)}
            {...(rate === blank ? { icon: 'plus', label: addLabel } : rowOf(rate))}
            rates={rates}
            valuesOf={(latest) => formValuesOf(rate, latest)}
            ratesWith={(latest, values) => ({
              ...latest,
              ...replacing(rate, latest, rateOf(values, formatsFor(values.currency))),
            })}
            ratesWithout={rate === blank ? null : (latest) => replacing(rate, latest)}
          >
            {(form) => children(fieldsOf(form, placeOf(rate, form.stored)), form.values.currency)}
          </RatesRow>
        ))}
      </SettingsGroup>
    </FormSection>
  );
}
