import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useIsWide from '../../components/useIsWide';
import TabBar from './TabBar';

/** A screen that belongs to a `tab`, and so keeps the rail on a wide window. */
export default function BesideRail({ tab, children }) {
  const navigation = useNavigation();
  const open = (screen) => navigation.popTo('Tabs', { screen, merge: true });
  return (
    <View style={styles.sideBySide}>
      {useIsWide() && <TabBar isRail active={tab} onOpen={open} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
});
