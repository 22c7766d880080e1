import { StyleSheet } from 'react-native';
import { colors, size, space } from '../constants/theme';
import AppText from './AppText';
import Touch from './Touch';

/** One of a set of choices. Its parent has the role `radiogroup`. */
export default function Chip({ label, selected, tone = 'text', onPress }) {
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <AppText variant="small" tone={tone} bold>
        {label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.page,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.amber, backgroundColor: colors.teal },
});
