import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, statusColors, tint } from '../constants/theme';
import AppText from './AppText';

export default function StatusBadge({ status }) {
  const { t } = useTranslation();
  const color = statusColors[status];
  return (
    <View style={[styles.badge, { borderColor: color, backgroundColor: tint(color) }]}>
      <AppText variant="caption" bold style={{ color }}>
        {t(`ride.status.${status}`)}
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
