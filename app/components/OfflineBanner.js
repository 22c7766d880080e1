import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { colors, space } from '../constants/theme';
import { selectIsOffline } from '../store/connection';
import { selectUnsentCount } from '../store/queue';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const count = useSelector(selectUnsentCount);
  if (!useSelector(selectIsOffline)) return null;
  return (
    <Animated.View entering={FadeIn}>
      <Row wrap role="status" style={styles.banner}>
        <Icon name="cloud-off-outline" />
        <AppText variant="small" bold>
          {t('common.connection.offline')}
        </AppText>
        <AppText variant="small" tone="muted">
          {count > 0 ? t('common.willBeSent', { count }) : t('common.showingSaved')}
        </AppText>
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: space.small,
    paddingVertical: 10,
    paddingHorizontal: space.page,
    backgroundColor: colors.teal,
  },
});
