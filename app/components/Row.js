import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';

/** Children side by side. With `spread` they go to either end, and wrap when large text needs it. */
export default function Row({ spread, wrap = spread, style, ...props }) {
  return (
    <View style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.medium, rowGap: space.small },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
