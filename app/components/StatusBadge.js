import { useTranslation } from 'react-i18next';
import { statusColors } from '../constants/theme';
import Badge from './Badge';

export default function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`ride.status.${status}`)} color={statusColors[status]} />;
}
