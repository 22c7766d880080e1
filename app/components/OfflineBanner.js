import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/connection';
import { selectUnsentCount } from '../store/queue';
import AppText from './AppText';
import Banner from './Banner';

export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const count = useSelector(selectUnsentCount);
  if (!useSelector(selectIsOffline)) return null;
  return (
    <Banner icon="cloud-off-outline" title={t('common.connection.offline')} style={style}>
      <AppText variant="small" tone="muted">
        {count > 0 ? t('common.willBeSent', { count }) : t('common.showingSaved')}
      </AppText>
    </Banner>
  );
}
