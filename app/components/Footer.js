import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';

/** A screen's main actions, which never scroll away. */
export default function Footer({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.small,
    paddingHorizontal: space.page,
    paddingVertical: space.medium,
    backgroundColor: colors.sheet,
  },
});
