import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radius, size, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';

const TONES = { primary: 'onAmber', outline: 'text', text: 'amber', danger: 'danger' };

/** `kind` is primary, outline, text or danger. A `busy` button ignores presses. */
export default function Button({ label, icon, kind = 'primary', busy, disabled, style, ...props }) {
  const tone = TONES[kind];
  return (
    <Touch
      disabled={Boolean(busy || disabled)}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...props}
    >
      {busy && <ActivityIndicator size={18} color={colors[tone]} aria-hidden />}
      {!busy && icon && <Icon name={icon} tone={kind === 'outline' ? 'amber' : tone} />}
      <AppText
        tone={tone}
        bold={kind === 'primary' || kind === 'outline'}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: space.small,
    paddingHorizontal: space.small,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.amber, paddingHorizontal: space.page },
  outline: { borderWidth: 1, borderColor: colors.amber, paddingHorizontal: space.page },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
