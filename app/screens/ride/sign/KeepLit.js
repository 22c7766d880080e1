import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SECOND } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Callout from '../../../components/Callout';
import { space } from '../../../constants/theme';
import { useStayAwake } from '../../../device/stayAwake';

const WARNING_MS = 8 * SECOND;

/** Long enough for the driver to read, and gone by the time the sign is held up. */
function Warning() {
  const { t } = useTranslation();
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), WARNING_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isOver) return null;
  return (
    <Callout role="status" style={styles.warning}>
      <AppText variant="small">{t('trips.mayDim')}</AppText>
    </Callout>
  );
}

/** Keeps the screen lit while it is mounted, or tells the driver that it can't. */
export default function KeepLit() {
  const { t } = useTranslation();
  const { state, askAgain } = useStayAwake();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.foot}>
      {state === 'needsTouch' && (
        <Button icon="brightness-7" label={t('trips.keepLit')} onPress={askAgain} />
      )}
      {state === 'refused' && <Warning />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: space.page,
    right: space.page,
    bottom: space.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  warning: { pointerEvents: 'none' },
});
