import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../constants/theme';
import AppText from './AppText';
import Touch from './Touch';

/** Two or three `{value, label}` ways to show the same thing, in one pill. */
export default function Switcher({ label, options, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.pill, style]}>
      {options.map((option) => (
        <Touch
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, option.value === value && styles.chosen]}
        >
          <AppText variant="small" tone={option.value === value ? 'amber' : 'text'} bold>
            {option.label}
          </AppText>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    borderRadius: size.touch,
    borderWidth: 1,
    borderColor: colors.line,
  },
  option: {
    flexGrow: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: size.touch / 2,
    borderWidth: 3,
    borderColor: colors.page,
  },
  chosen: { backgroundColor: colors.teal },
});
