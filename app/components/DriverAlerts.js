import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../constants/theme';
import { selectRefused } from '../store/queue';
import { selectStranded } from '../store/stranded';
import CalledOffTrips, { useCalledOffTrips } from './CalledOffTrips';
import RefusedTaps from './RefusedTaps';
import StrandedUpdates from './StrandedUpdates';

/** What a driver must not miss, above whichever screen they are on. */
export default function DriverAlerts() {
  const trips = useCalledOffTrips();
  const refused = useSelector(selectRefused);
  const stranded = useSelector(selectStranded);
  if (trips.length + refused.length + stranded.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      <CalledOffTrips trips={trips} />
      <RefusedTaps refused={refused} />
      <StrandedUpdates />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { gap: space.small, paddingHorizontal: space.page, paddingTop: space.small },
});
