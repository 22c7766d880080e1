import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, size } from '../constants/theme';
import DriverAlerts from './DriverAlerts';
import NewReleaseBanner from './NewReleaseBanner';
import OfflineBanner from './OfflineBanner';

/** A signed-in screen: clear of notches and the keyboard, under the banners, and in a column unless `fullWidth`. */
export default function Screen({ fullWidth, placesOfflineBanner, children }) {
  const isAboveTabBar = Boolean(useContext(BottomTabBarHeightContext));
  const isFocused = useIsFocused();
  return (
    <SafeAreaView edges={isAboveTabBar ? ['top', 'left', 'right'] : undefined} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {isFocused && !placesOfflineBanner && <OfflineBanner />}
        {isFocused && <NewReleaseBanner />}
        <View role="main" style={[styles.page, !fullWidth && styles.column]}>
          {isFocused && <DriverAlerts />}
          {children}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
