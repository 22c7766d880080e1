import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { markFault } from './faults';

/** What every field shares: its label, the filled box with an icon, and its error or hint. */
export default function FieldFrame({ label, icon, error, hint, isFocused, children }) {
  return (
    <View ref={error ? markFault : undefined} collapsable={false} style={styles.field}>
      {label ? (
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      ) : null}
      <View style={[styles.box, isFocused && styles.focused, error && styles.faulty]}>
        {icon && <Icon name={icon} tone="muted" size={20} />}
        {children}
      </View>
      {error ? (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="small" tone="amber">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  box: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.amber },
  faulty: { borderColor: colors.danger },
});
