import { useIsFocused } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { isNewTrip } from '../../rules/ride/seen';
import { nextStep } from '../../rules/status';
import { questionBeforeTap } from '../../rules/trips';
import { colors, radius, size, space } from '../constants/theme';
import { clock } from '../services/client';
import { useFormats } from '../services/language';
import { useQueue } from '../services/rides.service';
import { selectRides } from '../store/shownRides';
import AppText from './AppText';
import CompleteTripDialog from './CompleteTripDialog';
import ConfirmDialog from './ConfirmDialog';
import Icon from './Icon';
import Touch from './Touch';
import useAttempt from './useAttempt';
import useHasSettled from './useHasSettled';

/** The driver's one big button. A ride with no next step has none. */
export default function NextStatusButton({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useStore();
  const queue = useQueue();
  const status = nextStep(ride);
  const subject = `${ride.id} ${status} ${useIsFocused()}`;
  // Tied to its subject, so that an office change can't turn the answer into a different tap.
  const [asking, setAsking] = useState(null);
  const isAsking = asking?.subject === subject;
  // A double tap's first half may have taken a step, raised a question, opened this screen or closed the sign.
  const hasSettled = useHasSettled(`${subject} ${isAsking}`);

  const tap = useAttempt(async () => {
    setAsking(null);
    impactAsync().catch(() => {});
    await queue.tap(ride, status);
    // Setting off shows that the assignment was seen. A change waits for "Got it".
    if (isNewTrip(ride)) await queue.markSeen(ride);
  });

  function press() {
    const question = questionBeforeTap(ride, selectRides(store.getState()).values(), clock.now());
    if (question) setAsking({ ...question, subject });
    else tap.run();
  }

  if (!status) return null;
  return (
    <>
      <Touch disabled={!hasSettled} onPress={press} style={styles.button}>
        <AppText variant="heading" tone="onAmber" centered style={styles.label}>
          {t('trips.mark', { status: t(`ride.status.${status}`) })}
        </AppText>
        <Icon name="arrow-right" tone="onAmber" />
      </Touch>
      {isAsking && status === 'completed' && (
        <CompleteTripDialog ride={ride} onConfirm={tap.run} onClose={() => setAsking(null)} />
      )}
      {isAsking && status !== 'completed' && (
        <ConfirmDialog
          title={t(`trips.ask.${asking.kind}.title`)}
          message={t(`trips.ask.${asking.kind}.message`, {
            number: asking.about.number,
            when: formats.dateTime(asking.about.pickupAt),
          })}
          confirmLabel={t(`trips.ask.${asking.kind}.confirm`)}
          declineLabel={t('trips.notYet')}
          disabled={!hasSettled}
          onConfirm={tap.run}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.nextStatus,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.medium,
    borderRadius: radius.control,
    backgroundColor: colors.amber,
  },
  label: { flexShrink: 1, fontSize: 19 },
});
