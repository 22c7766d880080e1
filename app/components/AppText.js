import { StyleSheet, Text } from 'react-native';
import { colors, type } from '../constants/theme';

/** `variant` is one of the theme's type styles, and `tone` one of its colours. */
export default function AppText({
  variant = 'body',
  tone = 'text',
  bold,
  centered,
  style,
  ...props
}) {
  return (
    <Text
      style={[
        styles[variant],
        tones[tone],
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const tones = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color, textAlign: 'left' }]),
  ),
);

const styles = StyleSheet.create({
  ...type,
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
