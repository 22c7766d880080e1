import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touch from '../../components/Touch';
import { colors, radius, size, space } from '../../constants/theme';

/** A bar along the bottom or a rail down the side. Unlike the stock one it grows with its text. */
export default function TabBar({ isRail, state, descriptors, navigation, insets }) {
  return (
    <View
      role="tablist"
      style={[
        isRail ? styles.rail : styles.bar,
        { paddingBottom: insets.bottom },
        isRail && { paddingTop: insets.top + space.medium },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const { icon, title } = descriptors[key].options;
        const isActive = index === state.index;
        const tone = isActive ? 'amber' : 'text';
        return (
          <Touch
            key={key}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name, params)}
            style={[styles.tab, !isRail && styles.share]}
          >
            <Icon name={icon} tone={tone} size={24} />
            <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  rail: { minWidth: 88, paddingHorizontal: space.tight, backgroundColor: colors.tabBar },
  tab: {
    minWidth: size.touch,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  share: { flexGrow: 1, flexShrink: 1 },
});
