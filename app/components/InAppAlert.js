import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { line } from '../../locales/formats';
import { isRoutine } from '../../rules/notices';
import { SECOND } from '../../rules/time';
import { colors, radius, size, space } from '../constants/theme';
import { useNotifications } from '../services/push.service';
import { isInFront, onAppState } from '../device/foreground';
import { inAppAlertsClosed, selectAlerts } from '../store/alerts';
import AppText from './AppText';
import Button from './Button';
import Fill from './Fill';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Touch from './Touch';
import useIsWide from './useIsWide';

const shownFor = (notice) => (isRoutine(notice) ? 5 : 12) * SECOND;

/** Notices that the system can't show, one at a time. It floats, so no list moves for it. */
export default function InAppAlert({ sparesBack, onOpen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  const { permission, turn } = useNotifications();
  const { inApp } = useSelector(selectAlerts);
  const isInView = useSyncExternalStore(onAppState, isInFront);
  const [notice] = inApp;

  useEffect(() => {
    if (!notice || !isInView) return undefined;
    const timer = setTimeout(() => dispatch(inAppAlertsClosed([notice.id])), shownFor(notice));
    return () => clearTimeout(timer);
  }, [dispatch, isInView, notice]);

  if (!notice) return null;

  function open() {
    dispatch(inAppAlertsClosed([notice.id]));
    onOpen(notice);
  }
  const count = inApp.length - 1;
  const alongTop = { top, right: 0, left: sparesBack ? size.touch : 0 };
  return (
    <View role="alert" style={[styles.alert, isWide ? styles.corner : alongTop]}>
      <Row style={styles.row}>
        <Touch onPress={open} style={styles.notice}>
          <Icon name="bell-ring-outline" />
          <Fill>
            <AppText bold numberOfLines={3}>
              {notice.title}
            </AppText>
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {line(notice.body, count > 0 && t('notices.moreWaiting', { count }))}
            </AppText>
          </Fill>
        </Touch>
        <IconButton
          icon="close"
          label={t('notices.hide')}
          onPress={() => dispatch(inAppAlertsClosed(inApp.map(({ id }) => id)))}
        />
      </Row>
      {permission === 'undetermined' && (
        <Button kind="text" label={t('notices.allow')} onPress={() => turn(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    position: 'absolute',
    left: 0,
    margin: space.small,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.navy,
    boxShadow: `0 4px 24px ${colors.page}`,
  },
  corner: { bottom: 0, width: size.dialog },
  row: { columnGap: 0 },
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    paddingRight: 0,
    borderRadius: radius.card,
  },
});
