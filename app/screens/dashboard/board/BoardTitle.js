import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import LiveBadge from '../../../components/LiveBadge';
import OfflineBanner from '../../../components/OfflineBanner';
import Row from '../../../components/Row';
import { radius, size, space } from '../../../constants/theme';

/** The Offline banner lies over the title: pushing the board down would move what a click lands on. */
export default function BoardTitle({ style }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Row style={[styles.title, style]}>
      <AppText role="heading" variant="title">
        {t('board.title')}
      </AppText>
      <LiveBadge />
      <View style={styles.cover}>{isFocused && <OfflineBanner style={styles.banner} />}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Room for "Reconnecting".
  title: { minWidth: 200, minHeight: size.touch },
  cover: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  banner: {
    minHeight: size.touch,
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: 2,
    paddingHorizontal: space.small,
    borderRadius: radius.control,
  },
});
