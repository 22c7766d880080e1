import { StyleSheet, View } from 'react-native';
import { isDriverOf } from '../../../../rules/access';
import { lateRecordsOf } from '../../../../rules/ride/lateRecords';
import { isFinished } from '../../../../rules/status';
import DriverRoute from '../../../components/DriverRoute';
import Footer from '../../../components/Footer';
import Scroll from '../../../components/Scroll';
import { colors, radius, space } from '../../../constants/theme';
import { useMay, useMember } from '../../../services/account.service';
import officePart from '../../officePart';
import WaybillButton from '../waybill/WaybillButton';
import Costs from './Costs';
import DriverActions from './DriverActions';
import DriverNews from './DriverNews';
import Erased from './Erased';
import OpenReports from './OpenReports';
import Passenger from './Passenger';
import PickupTime from './PickupTime';
import PinnedNews from './PinnedNews';
import Timeline from './Timeline';
import TripMap from './TripMap';
import useSeenOnOpening from './useSeenOnOpening';

const DriverContact = officePart('DriverContact');
const History = officePart('History');
const LateRecord = officePart('LateRecord');
const NotSeen = officePart('NotSeen');
const OfficeActions = officePart('OfficeActions');
const OfficeRoute = officePart('OfficeRoute');
const Rebook = officePart('Rebook');
const RidePrice = officePart('RidePrice');
const Warnings = officePart('Warnings');

/** All of a trip, as its reader's role sees it. It is `flush` beside the board, and rounded alone. */
export default function TripSheet({ ride, flush }) {
  const member = useMember();
  const forDriver = useMay('drive') && isDriverOf(member, ride);
  const forOffice = useMay('manageRides');
  const mayChange = forOffice && !ride.erasedAt;
  const opened = useSeenOnOpening(ride, forDriver);
  return (
    <View style={[styles.sheet, !flush && styles.rounded]}>
      {forDriver && !opened && <PinnedNews ride={ride} />}
      <Scroll contentStyle={!flush && styles.content}>
        <PickupTime ride={ride} />
        {ride.erasedAt && <Erased ride={ride} />}
        {forDriver && <DriverNews ride={ride} opened={opened} />}
        <OpenReports ride={ride} canAnswer={forOffice} />
        {forOffice &&
          lateRecordsOf(ride).map((record) => (
            <LateRecord key={record.memberId} ride={ride} record={record} />
          ))}
        {forOffice && <Warnings ride={ride} />}
        {forOffice && <NotSeen ride={ride} />}
        {forDriver && !(forOffice && isFinished(ride)) ? (
          <DriverRoute ride={ride} />
        ) : (
          <OfficeRoute ride={ride} />
        )}
        <Passenger ride={ride} forOffice={forOffice} />
        {forDriver && <WaybillButton ride={ride} />}
        <Timeline ride={ride} />
        <Costs ride={ride} forDriver={forDriver} forOffice={forOffice} />
        {mayChange && forDriver && <OfficeActions ride={ride} />}
        {forOffice && <DriverContact ride={ride} />}
        {forOffice && <RidePrice ride={ride} />}
        <TripMap ride={ride} />
        {mayChange && <Rebook ride={ride} />}
        {forOffice && <History ride={ride} />}
      </Scroll>
      <Footer>
        {forDriver ? <DriverActions ride={ride} /> : mayChange && <OfficeActions ride={ride} />}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, overflow: 'hidden', backgroundColor: colors.sheet },
  rounded: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.amber,
  },
  content: { paddingTop: space.large },
});
