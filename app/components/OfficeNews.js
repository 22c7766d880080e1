import { StyleSheet } from 'react-native';
import { awaitsDriver, changesOf } from '../../rules/ride/seen';
import { space } from '../constants/theme';
import Callout from './Callout';
import GotIt from './GotIt';
import NewsLines from './NewsLines';

/** What the office has changed or said of a trip, with "Got it" until the driver has seen it. */
export default function OfficeNews({
  ride,
  changes = changesOf(ride),
  isSeen = !awaitsDriver(ride),
}) {
  const isCancelled = ride.status === 'cancelled';
  if (Object.keys(changes).length === 0 && !ride.answer && !isCancelled) return null;
  return (
    <Callout urgent={isCancelled}>
      <NewsLines ride={ride} changes={changes} />
      {!isSeen && <GotIt trips={[ride]} style={styles.button} />}
    </Callout>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.tight },
});
