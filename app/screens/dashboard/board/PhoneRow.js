import { StyleSheet, View } from 'react-native';
import { fromTo } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import StatusBadge from '../../../components/StatusBadge';
import { size, space } from '../../../constants/theme';
import DriverName from './DriverName';
import IconLine from './IconLine';
import Party from './Party';
import TickBox from './TickBox';
import useRideWords from './useRideWords';
import Waiting from './Waiting';

/** A warning takes the route's line, so that no change makes a card taller and moves the list. */
export default function PhoneRow({ ride, facts, clashes, leavesCorner, isTicked, touch }) {
  const { time, passenger, warning, untold, waiting, from, to } = useRideWords(
    ride,
    facts,
    clashes,
  );
  return (
    <Card {...touch} style={styles.card}>
      <Row spread>
        <TickBox isTicked={isTicked} />
        <AppText variant="heading" style={styles.time}>
          {time}
          <AppText variant="small" tone="muted">{`  #${ride.number}`}</AppText>
        </AppText>
        <StatusBadge status={ride.status} />
      </Row>
      <Row>
        <Fill>
          <AppText bold numberOfLines={1}>
            {ride.customerName}
          </AppText>
        </Fill>
        <View style={styles.driver}>
          <DriverName ride={ride} />
        </View>
      </Row>
      <View style={leavesCorner && styles.besideCorner}>
        <Row>
          <Fill>
            <Party ride={ride} name={passenger} />
          </Fill>
          <Waiting duration={waiting} />
        </Row>
        {warning || untold ? (
          <IconLine
            icon="alert-circle-outline"
            tone={warning ? 'danger' : 'amber'}
            bold
            text={warning ?? untold}
          />
        ) : (
          <IconLine icon="map-marker-outline" text={fromTo(from, to)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  time: { flexGrow: 1 },
  driver: { maxWidth: '48%' },
  besideCorner: { marginRight: size.touch - space.page },
});
