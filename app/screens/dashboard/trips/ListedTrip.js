import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import OfficeNews from '../../../components/OfficeNews';
import UnsentMark from '../../../components/UnsentMark';
import TripHeadline from './TripHeadline';

export default function ListedTrip({ ride }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('TripDetail', { id: ride.id })}>
      <TripHeadline ride={ride} />
      <AppText variant="small" tone="muted" numberOfLines={2}>
        {ride.pickup.text}
      </AppText>
      <OfficeNews ride={ride} />
      <UnsentMark ride={ride} />
    </Card>
  );
}
