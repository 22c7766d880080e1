import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/form/SelectField';

function countriesIn(language) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return getCountries()
    .map((code) => ({ value: code, label: `${names.of(code)} (+${getCountryCallingCode(code)})` }))
    .sort((a, b) => a.label.localeCompare(b.label, language));
}

export default function CountryField(field) {
  const { t, i18n } = useTranslation();
  const options = useMemo(() => countriesIn(i18n.language), [i18n.language]);
  return (
    <SelectField
      label={t('settings.company.country')}
      icon="flag-outline"
      options={options}
      {...field}
    />
  );
}
