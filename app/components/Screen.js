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
        {!placesOfflineBanner && (
          <View style={styles.bannerRoom}>
            {isFocused && <OfflineBanner style={styles.slim} />}
          </View>
        )}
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
  // Always kept, so that losing the signal never moves what a tap lands on.
  bannerRoom: { minHeight: 20 },
  slim: { justifyContent: 'center', rowGap: 0, paddingVertical: 0, paddingHorizontal: 0 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
