import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DRIVER_STEPS, rankOf } from '../../../../rules/status';
import AppText from '../../../components/AppText';
import { colors, space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';

const STEP_WIDTH = 62;
const FIVE_STEPS_FROM = 360;

function stepsOf({ status, statusTimes }) {
  const steps = [statusTimes.assigned ? 'assigned' : 'scheduled', ...DRIVER_STEPS];
  return status === 'cancelled' ? [...steps.filter((step) => statusTimes[step]), status] : steps;
}

export default function Timeline({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { width, fontScale } = useWindowDimensions();
  // Where five don't fit, three to a row look better than four and one.
  const flexBasis = STEP_WIDTH * fontScale * (width < FIVE_STEPS_FROM * fontScale ? 1.35 : 1);
  return (
    <View role="list" aria-label={t('detail.timeline')} style={styles.timeline}>
      {stepsOf(ride).map((step) => {
        const at = ride.statusTimes[step];
        const isReached = rankOf(step) <= rankOf(ride.status);
        return (
          <View key={step} role="listitem" style={[styles.step, { flexBasis }]}>
            <View
              style={[
                styles.bar,
                isReached && styles.reached,
                step === 'cancelled' && styles.cancelled,
              ]}
            />
            <AppText variant="caption" tone={at ? 'text' : 'muted'} bold>
              {at ? formats.timeBeside(at, ride.pickupAt) : '–'}
            </AppText>
            <AppText variant="caption" tone="muted">
              {t(`ride.status.${step}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, rowGap: space.small },
  step: { flexGrow: 1 },
  bar: {
    height: 4,
    marginRight: 2,
    marginBottom: 6,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  reached: { backgroundColor: colors.amber },
  cancelled: { backgroundColor: colors.danger },
});
