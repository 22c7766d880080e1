import { getLocales } from 'expo-localization';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField from '../../components/form/SelectField';
import { timezoneOptions } from './timezoneOptions';

export default function TimezoneField(field) {
  const { t, i18n } = useTranslation();
  const [first] = useState(field.value);
  const options = useMemo(
    () =>
      timezoneOptions({
        language: i18n.language,
        region: getLocales()[0].regionCode,
        chosen: first,
      }),
    [i18n.language, first],
  );
  return <SelectField label={t('auth.timezone')} icon="earth" options={options} {...field} />;
}
