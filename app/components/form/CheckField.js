import { StyleSheet } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import AppText from '../AppText';
import Fill from '../Fill';
import Icon from '../Icon';
import Touch from '../Touch';

export default function CheckField({ label, hint, value, onChange }) {
  return (
    <Touch
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.field}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={value ? 'amber' : 'muted'}
        size={26}
      />
      <Fill>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Fill>
    </Touch>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    borderRadius: radius.control,
  },
});
