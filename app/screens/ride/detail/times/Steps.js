import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { line } from '../../../../../locales/formats';
import { isOfficeTime } from '../../../../../rules/ride/legs';
import { rankOf } from '../../../../../rules/status';
import AppText from '../../../../components/AppText';
import Touch from '../../../../components/Touch';
import { colors, size, space } from '../../../../constants/theme';
import { useFormats } from '../../../../services/language';

const LETTER_WIDTH = 6.8;
const TIME_WIDTH = 57;
const GAP = 6;

const widthFor = (label) =>
  Math.max(TIME_WIDTH, ...label.split(' ').map(({ length }) => length * LETTER_WIDTH));

/** The `steps` of a ride or a leg in a row, with their times. `onCorrect(step)` makes them buttons. */
export default function Steps({ label, steps, record, pickupAt, onCorrect }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const leastOf = (step) => widthFor(t(`ride.status.${step}`)) * fontScale;
  // Where five don't fit, three to a row look better than four and one.
  const fits = steps.reduce((sum, step) => sum + leastOf(step) + GAP, -GAP) <= width;

  return (
    <View
      role="list"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.steps}
    >
      {steps.map((step) => {
        const at = record.statusTimes[step];
        const name = t(`ride.status.${step}`);
        const time = at && formats.timeBeside(at, pickupAt);
        const isOtherDay = at && formats.date(at) !== formats.date(pickupAt);
        const mark = isOfficeTime(record, step) && t('times.byOffice');
        const isReached = Boolean(at) || rankOf(step) <= rankOf(record.status);
        // A leg is over, so any of its steps may be missing.
        const touch = onCorrect &&
          (isReached || record.endedAt) && {
            'aria-label': t('times.correct', { what: line(name, time, mark) }),
            onPress: () => onCorrect(step),
          };
        const Frame = touch ? Touch : View;
        return (
          <View
            key={step}
            role="listitem"
            style={[fits ? styles.share : styles.third, { minWidth: leastOf(step) }]}
          >
            <Frame {...touch} style={touch && styles.touch}>
              <View
                style={[
                  styles.bar,
                  isReached && styles.reached,
                  step === 'cancelled' && styles.cancelled,
                ]}
              />
              <AppText variant="caption" tone={at ? 'text' : 'muted'} bold>
                {at ? formats.time(at) : '–'}
              </AppText>
              <AppText variant="caption" tone="muted">
                {name}
              </AppText>
              {isOtherDay && <AppText variant="caption">{formats.date(at)}</AppText>}
              {mark && (
                <AppText variant="caption" tone="amber">
                  {mark}
                </AppText>
              )}
            </Frame>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: space.small },
  share: { flex: 1 },
  third: { width: '31%' },
  touch: { flexGrow: 1, minHeight: size.touch },
  bar: { height: 4, marginBottom: 6, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.amber },
  cancelled: { backgroundColor: colors.danger },
});
