import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme';
import { useNow } from '../../../services/clock.service';

/** A line down the lanes at each hour, and one at now. */
function HourLines({ scale: { day, hours, xOf } }) {
  const now = useNow();
  return (
    <>
      {hours.map((hour) => (
        <View key={hour} style={[styles.line, { left: xOf(hour) }]} />
      ))}
      {now >= day.start && now < day.end && (
        <View testID="now-line" style={[styles.line, styles.now, { left: xOf(now) }]} />
      )}
    </>
  );
}

export default memo(HourLines);

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    pointerEvents: 'none',
    backgroundColor: colors.card,
  },
  now: { width: 2, opacity: 0.6, backgroundColor: colors.amber },
});
