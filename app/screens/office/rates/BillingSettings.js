import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { withCurrency } from '../../../../rules/billing/quote';
import { ratesInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import FormSection from '../../../components/form/FormSection';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import SettingsGroup from '../../settings/SettingsGroup';
import useBillingFormats from '../useBillingFormats';
import RatesRow from './RatesRow';

function currenciesIn(language) {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return Intl.supportedValuesOf('currency').map((code) => ({
    value: code,
    label: line(code, names.of(code)),
  }));
}

export default function BillingSettings({ rates }) {
  const { t, i18n } = useTranslation();
  const { currency, taxPercent, paymentLink, invoiceNote } = rates;
  const { decimal } = useBillingFormats(currency);
  const currencies = useMemo(() => currenciesIn(i18n.language), [i18n.language]);

  const textRow = (name, icon, text, input) => (
    <RatesRow
      icon={icon}
      label={t(`rates.${name}`)}
      hint={text || t('rates.notSet')}
      values={{ [name]: text }}
      read={(values) => check(ratesInput, { ...rates, ...values })}
    >
      {({ field }) => (
        <TextField autoFocus label={t(`rates.${name}`)} {...input} {...field(name)} />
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
          values={{ currency }}
          read={(values) => check(ratesInput, withCurrency(rates, values.currency))}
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
        {textRow('taxPercent', 'percent-outline', decimal(taxPercent), { kind: 'decimal' })}
        {textRow('paymentLink', 'credit-card-outline', paymentLink, {
          kind: 'url',
          hint: t('rates.paymentLinkHint'),
        })}
        {textRow('invoiceNote', 'note-text-outline', invoiceNote, {
          multiline: true,
          hint: t('rates.invoiceNoteHint'),
        })}
      </SettingsGroup>
    </FormSection>
  );
}
