import { useTranslation } from 'react-i18next';
import { timezoneNames } from '../../../rules/time';
import SelectField from '../../components/form/SelectField';

const OPTIONS = timezoneNames().map((name) => ({ value: name, label: name.replaceAll('_', ' ') }));

export default function TimezoneField(field) {
  const { t } = useTranslation();
  return <SelectField label={t('auth.timezone')} icon="earth" options={OPTIONS} {...field} />;
}
