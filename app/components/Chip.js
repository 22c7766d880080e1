import { StyleSheet } from 'react-native';
import { colors, size, space } from '../constants/theme';
import AppText from './AppText';
import Touch from './Touch';

/** One of a set of choices. Its parent has the role `radiogroup`, unless it is a `checkbox`. */
export default function Chip({ label, selected, tone = 'text', style, ...touch }) {
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...touch}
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
