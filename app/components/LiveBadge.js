import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../constants/theme';
import { selectConnection } from '../store/connection';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** Live or Reconnecting. Offline has a banner of its own. */
export default function LiveBadge() {
  const { t } = useTranslation();
  const connection = useSelector(selectConnection);
  if (connection === 'offline') return null;
  return (
    <Row role="status" style={styles.badge}>
      <Icon name="circle" size={11} tone={connection === 'live' ? 'good' : 'amber'} />
      <AppText variant="small" tone="muted">
        {t(`common.connection.${connection}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { columnGap: space.tight },
});
