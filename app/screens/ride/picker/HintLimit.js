import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';

// Weighing every driver against a large selection would freeze the screen.
export const MOST_HINTED = 20;

/** Says so where the drivers' hints and order go by only the first of the rides. */
export default function HintLimit({ rides }) {
  const { t } = useTranslation();
  if (rides.length <= MOST_HINTED) return null;
  return (
    <AppText variant="small" tone="muted">
      {t('planning.picker.firstOnly', { rides: MOST_HINTED })}
    </AppText>
  );
}
