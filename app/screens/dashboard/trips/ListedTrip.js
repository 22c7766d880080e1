import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import OfficeNews from '../../../components/OfficeNews';
import Touch from '../../../components/Touch';
import UnsentMark from '../../../components/UnsentMark';
import { radius, space } from '../../../constants/theme';
import OpenReports from '../../ride/detail/OpenReports';
import TripHeadline from './TripHeadline';
import Vehicle from './Vehicle';

export default function ListedTrip({ ride }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touch
        onPress={() => navigation.navigate('TripDetail', { id: ride.id })}
        style={styles.summary}
      >
        <TripHeadline ride={ride} />
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {(ride.handoverAddress ?? ride.pickup).text}
        </AppText>
        {ride.car && <Vehicle ride={ride} />}
      </Touch>
      {ride.status !== 'cancelled' && <OfficeNews ride={ride} />}
      <OpenReports ride={ride} />
      <UnsentMark ride={ride} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // It covers the card's padding too.
  summary: {
    gap: space.tight,
    marginVertical: -space.medium,
    marginHorizontal: -space.page,
    paddingVertical: space.medium,
    paddingHorizontal: space.page,
    borderRadius: radius.card,
  },
});
