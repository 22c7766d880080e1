import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import StatusBadge from '../../../components/StatusBadge';
import Touch from '../../../components/Touch';
import { colors, size, space } from '../../../constants/theme';
import { columns, useHasRouteColumn } from './columns';
import DriverName from './DriverName';
import Party from './Party';
import TickBox from './TickBox';
import useRideWords from './useRideWords';
import Waiting from './Waiting';

const Line = (props) => <AppText variant="small" numberOfLines={1} {...props} />;

/** Two lines whatever the ride's state, so that no change moves the rows below. */
export default function TableRow({
  ride,
  facts,
  clashes,
  isSelected,
  followsNow,
  leavesCorner,
  isTicked,
  touch,
}) {
  const { time, passenger, warning, untold, waiting, from, to } = useRideWords(
    ride,
    facts,
    clashes,
  );
  const hasRoute = useHasRouteColumn();
  return (
    <Touch
      {...touch}
      aria-current={isSelected}
      style={[columns.row, styles.row, isSelected && styles.selected]}
    >
      {followsNow && <View style={styles.now} />}
      {warning && <View style={styles.flagged} />}
      <TickBox isTicked={isTicked} />
      <View style={columns.time}>
        <Line bold>{time}</Line>
        <Line tone="muted">{`#${ride.number}`}</Line>
      </View>
      <View style={columns.customer}>
        <Line bold>{ride.customerName}</Line>
        {passenger ? <Line tone="muted">{passenger}</Line> : null}
      </View>
      {hasRoute && (
        <View style={columns.route}>
          <Line>{from}</Line>
          <Line tone="muted">{to}</Line>
        </View>
      )}
      <View style={columns.driver}>
        <DriverName ride={ride} />
        <Party ride={ride} />
      </View>
      <View style={columns.status}>
        <Row style={styles.progress}>
          <View>
            <StatusBadge status={ride.status} />
          </View>
          <Waiting duration={waiting} />
        </Row>
        {(warning || untold) && (
          <Line
            variant="caption"
            tone={warning ? 'danger' : 'amber'}
            bold
            style={leavesCorner && styles.besideCorner}
          >
            {warning ?? untold}
          </Line>
        )}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, outlineOffset: -2 },
  selected: { backgroundColor: colors.teal },
  now: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.amber,
  },
  flagged: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.danger,
  },
  progress: { columnGap: space.small },
  besideCorner: { marginRight: size.touch - space.large },
});
