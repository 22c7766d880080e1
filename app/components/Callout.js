import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../constants/theme';

/** A filled box that sets something apart: navy, or red where it is `urgent`. */
export default function Callout({ urgent, style, ...props }) {
  return <View style={[styles.callout, urgent && styles.urgent, style]} {...props} />;
}

const styles = StyleSheet.create({
  callout: {
    gap: space.tight,
    padding: space.medium,
    borderRadius: radius.control,
    backgroundColor: colors.navy,
  },
  urgent: { backgroundColor: tint(colors.danger), borderWidth: 1, borderColor: colors.danger },
});
