import { useTranslation } from 'react-i18next';
import { useIsOutOfReach } from '../services/push.service';
import AppText from './AppText';
import Icon from './Icon';

/** Tells the office when it can't count on a notification reaching this member. */
export default function AlertReach({ memberId }) {
  const { t } = useTranslation();
  if (!useIsOutOfReach(memberId)) return null;
  return (
    <AppText variant="small" tone="muted">
      <Icon name="bell-off-outline" tone="muted" size={15} /> {t('notices.onlyWhileOpen')}
    </AppText>
  );
}
