import { StyleSheet, Text } from 'react-native';
import { colors } from '../../../constants/theme';

/** The sign's lettering, the same when measured as when shown, whatever the system's font size. */
export default function SignLine({ fontSize, style, ...props }) {
  return <Text allowFontScaling={false} style={[styles.line, { fontSize }, style]} {...props} />;
}

const styles = StyleSheet.create({
  line: { color: colors.text, fontWeight: '800', textAlign: 'center', userSelect: 'none' },
});
