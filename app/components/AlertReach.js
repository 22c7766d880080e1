import { useTranslation } from 'react-i18next';
import { useReach } from '../services/reach.service';
import AppText from './AppText';
import Icon from './Icon';

/** Tells the office how news reaches this driver when their app is closed, if at all. */
export default function AlertReach({ memberId }) {
  const { t } = useTranslation();
  const reach = useReach(memberId);
  if (!reach) return null;
  const ways = reach.map((way) => t(`messages.reach.${way}`)).join(', ');
  return (
    <AppText variant="small" tone="muted">
      <Icon name={ways ? 'bell-outline' : 'bell-off-outline'} tone="muted" size={15} />{' '}
      {ways ? t('messages.reach.closed', { ways }) : t('notices.onlyWhileOpen')}
    </AppText>
  );
}
