import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import useIsWide from '../../components/useIsWide';
import Board from './board/Board';
import TripPane from './board/TripPane';
import useBoardView from './board/useBoardView';

export default function Rides({ route, navigation }) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const view = useBoardView(route.params);

  // A link to a ride beside the board opens it alone where there is no room for both.
  const crowdedOut = isFocused && !isWide && view.rideId;
  useEffect(() => {
    if (!crowdedOut) return;
    navigation.setParams({ ride: undefined });
    navigation.navigate('TripDetail', { id: crowdedOut });
  }, [navigation, crowdedOut]);

  return (
    <Screen fullWidth={isWide} placesOfflineBanner>
      <View style={styles.sideBySide}>
        <Board view={view} isWide={isWide} />
        {isWide && view.layout === 'list' && <TripPane view={view} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
});
