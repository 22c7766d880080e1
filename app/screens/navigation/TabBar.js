import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { may } from '../../../rules/access';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touch from '../../components/Touch';
import { colors, radius, size, space } from '../../constants/theme';
import { useMember } from '../../services/account.service';
import { TABS } from './destinations';

export function useTabs() {
  const member = useMember();
  return TABS.filter(({ needs }) => may(member, needs));
}

/** A bar along the bottom or a rail down the side. Unlike the stock one it grows with its text. */
export default function TabBar({ isRail, active, onOpen }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabs = useTabs();
  return (
    <View
      role="tablist"
      style={[
        isRail ? styles.rail : styles.bar,
        { paddingBottom: insets.bottom },
        isRail && { paddingTop: insets.top + space.medium },
      ]}
    >
      {tabs.map(({ name, icon, title }) => {
        const isActive = name === active;
        const tone = isActive ? 'amber' : 'text';
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onOpen(name)}
            style={[styles.tab, !isRail && styles.share]}
          >
            <Icon name={icon} tone={tone} size={24} />
            <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {t(title)}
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
