import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../constants/theme';
import { selectRefused } from '../store/queue';
import CalledOffTrips, { useCalledOffTrips } from './CalledOffTrips';
import RefusedTaps from './RefusedTaps';

/** What a driver must not miss, above whichever screen they are on. */
export default function DriverAlerts() {
  const trips = useCalledOffTrips();
  const refused = useSelector(selectRefused);
  if (trips.length + refused.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      <CalledOffTrips trips={trips} />
      <RefusedTaps refused={refused} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { gap: space.small, paddingHorizontal: space.page, paddingTop: space.small },
});
