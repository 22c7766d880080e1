import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { withCurrency } from '../../../../rules/billing/quote';
import FormSection from '../../../components/form/FormSection';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import SettingsGroup from '../../settings/SettingsGroup';
import useBillingFormats from '../useBillingFormats';
import RatesRow from './RatesRow';
import WaitingRate from './WaitingRate';

function currenciesIn(language) {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return Intl.supportedValuesOf('currency').map((code) => ({
    value: code,
    label: line(code, names.of(code)),
  }));
}

export default function BillingSettings({ rates }) {
  const { t, i18n } = useTranslation();
  const { currency } = rates;
  const { decimal } = useBillingFormats(currency);
  const currencies = useMemo(() => currenciesIn(i18n.language), [i18n.language]);

  const textRow = (name, icon, textOf, input) => (
    <RatesRow
      icon={icon}
      label={t(`rates.${name}`)}
      hint={textOf(rates[name]) || t('rates.notSet')}
      rates={rates}
      valuesOf={(latest) => ({ [name]: textOf(latest[name]) })}
    >
      {({ field, submit }) => (
        <TextField
          autoFocus
          onSubmitEditing={submit}
          label={t(`rates.${name}`)}
          {...input}
          {...field(name)}
        />
      )}
    </RatesRow>
  );

  return (
    <FormSection title={t('rates.billing')}>
      <SettingsGroup>
        <RatesRow
          icon="cash"
          label={t('rates.currency')}
          hint={currency}
          rates={rates}
          valuesOf={(latest) => ({ currency: latest.currency })}
          ratesWith={(latest, values) => withCurrency(latest, values.currency)}
        >
          {({ field }) => (
            <SelectField
              label={t('rates.currency')}
              hint={t('rates.currencyHint')}
              options={currencies}
              {...field('currency')}
            />
          )}
        </RatesRow>
        <WaitingRate rates={rates} />
        {textRow('taxPercent', 'percent-outline', decimal, { kind: 'decimal' })}
        {textRow('dueDays', 'calendar-clock-outline', String, { kind: 'number' })}
        {textRow('firstInvoiceNumber', 'pound', String, {
          kind: 'number',
          hint: t('rates.firstNumberHint'),
        })}
        {textRow('paymentLink', 'credit-card-outline', String, {
          kind: 'url',
          hint: t('rates.paymentLinkHint'),
        })}
        {textRow('invoiceNote', 'note-text-outline', String, {
          multiline: true,
          hint: t('rates.invoiceNoteHint'),
        })}
      </SettingsGroup>
    </FormSection>
  );
}
