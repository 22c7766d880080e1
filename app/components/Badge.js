import { StyleSheet, View } from 'react-native';
import { radius, space, tint } from '../constants/theme';
import AppText from './AppText';

export default function Badge({ label, color }) {
  return (
    <View style={[styles.badge, { borderColor: color, backgroundColor: tint(color) }]}>
      <AppText variant="caption" bold style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.pill,
    paddingVertical: 3,
    paddingHorizontal: space.medium,
  },
});
