import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useToday } from '../services/clock.service';
import { useFormats } from '../services/language';
import AppText from './AppText';

const yearOf = (day) => day.slice(0, 4);

export default function DayHeading({ day }) {
  const formats = useFormats();
  const isThisYear = yearOf(day) === yearOf(useToday());
  return (
    <AppText role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
      {isThisYear ? formats.longDay(day) : `${formats.longDay(day)}, ${yearOf(day)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.page, paddingVertical: space.small },
});
