import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectHasUnstored } from '../store/queue';
import AppText from './AppText';
import Icon from './Icon';

/** Says that what the screen shows of a ride hasn't reached the office yet. */
export default function UnsentMark({ ride }) {
  const { t } = useTranslation();
  const words = useSelector(selectHasUnstored) ? 'trips.unstored' : 'trips.unsent';
  if (!ride.isUnsent) return null;
  return (
    <AppText variant="small" tone="amber">
      <Icon name="cloud-upload-outline" size={15} /> {t(words)}
    </AppText>
  );
}
