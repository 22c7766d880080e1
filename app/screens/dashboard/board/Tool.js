import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touch from '../../../components/Touch';
import { colors, radius, size, space } from '../../../constants/theme';

/** A quiet button in the board's toolbar, outlined while it `isOn`. */
export default function Tool({ icon, label, isOn, iconOnly, ...props }) {
  return (
    <Touch aria-label={label} style={[styles.tool, isOn && styles.on]} {...props}>
      {icon && <Icon name={icon} size={18} />}
      {!iconOnly && (
        <AppText variant="small" bold numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  tool: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.amber, backgroundColor: colors.teal },
  label: { flexShrink: 1 },
});
