import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';

/** Says so while a driver without a hint may yet be busy. `check` comes from `useDriverOptions`. */
export default function BusyCheck({ check: { isLoaded, error } }) {
  const { t } = useTranslation();
  if (isLoaded) return null;
  return (
    <AppText variant="small" tone="muted">
      {t(error ? 'planning.picker.unchecked' : 'planning.picker.checking')}
    </AppText>
  );
}
