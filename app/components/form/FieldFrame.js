import { StyleSheet, View } from 'react-native';
import { line } from '../../../locales/formats';
import { colors, radius, size, space } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { useIsDense } from './dense';
import { useFaultRef } from './faults';

/** What every field shares: its label and `note`, the filled box with an icon, and its error or hint. */
export default function FieldFrame({ label, note, icon, error, hint, isFocused, children }) {
  const isDense = useIsDense();
  return (
    <View ref={useFaultRef(Boolean(error))} collapsable={false} style={styles.field}>
      {label ? (
        <AppText variant="caption" tone="muted">
          {line(label, note)}
        </AppText>
      ) : null}
      <View style={[styles.box, isFocused && styles.focused, error && styles.faulty]}>
        {icon && !isDense && <Icon name={icon} tone="muted" size={20} />}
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
