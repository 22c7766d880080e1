import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';

function HourScale({ scale: { hours, hourWidth, width } }) {
  const formats = useFormats();
  return (
    <View aria-hidden style={[styles.hours, { width }]}>
      {hours.map((hour) => (
        <AppText
          key={hour}
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={{ width: hourWidth }}
        >
          {formats.time(hour).replace(':00 ', ' ')}
        </AppText>
      ))}
    </View>
  );
}

export default memo(HourScale);

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', paddingVertical: space.tight, overflow: 'hidden' },
});
