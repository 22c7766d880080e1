import { useTranslation } from 'react-i18next';
import TextField from '../../../components/form/TextField';
import { useBillingFormatsFor } from '../useBillingFormats';
import RatesRow from './RatesRow';

export default function WaitingRate({ rates }) {
  const { t } = useTranslation();
  const formatsFor = useBillingFormatsFor();
  const summary = () =>
    t('rates.waitingSummary', {
      price: formatsFor(rates.currency).money(rates.waitingRate),
      minutes: rates.freeWaitMin,
    });
  return (
    <RatesRow
      icon="timer-sand"
      label={t('rates.waiting')}
      hint={rates.waitingRate ? summary() : t('rates.notCharged')}
      rates={rates}
      valuesOf={({ currency, waitingRate, freeWaitMin }) => ({
        currency,
        waitingRate: formatsFor(currency).typed(waitingRate),
        freeWaitMin: String(freeWaitMin),
      })}
      ratesWith={(latest, values) => ({
        ...latest,
        ...values,
        waitingRate: formatsFor(values.currency).read(values.waitingRate),
      })}
    >
      {({ field, values, submit }) => (
        <>
          <TextField
            autoFocus
            label={t('rates.waitingRate', { currency: values.currency })}
            hint={t('rates.waitingHint')}
            placeholder={t('rates.notCharged')}
            kind="decimal"
            onSubmitEditing={submit}
            {...field('waitingRate')}
          />
          <TextField
            label={t('rates.freeWaitMin')}
            kind="number"
            onSubmitEditing={submit}
            {...field('freeWaitMin')}
          />
        </>
      )}
    </RatesRow>
  );
}
