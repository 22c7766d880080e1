import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../../constants/theme';
import HourLines from './HourLines';
import LaneName from './LaneName';
import LaneTrack from './LaneTrack';

// Drawn beyond each edge, so that scrolling doesn't show a gap.
const SPARE_ROWS = 3;

function withFirstRows(lanes) {
  let rows = 0;
  const placed = lanes.map((lane) => ({ lane, firstRow: (rows += lane.rows) - lane.rows }));
  return { placed, rows };
}

/**
 * Lanes that scroll both ways, with their names fixed at the left if there is a `nameWidth`. Only the
 * rows in sight are drawn. Its `ref` has `reveal(laneId, row)`.
 */
export default function LaneList({
  ref,
  lanes,
  nameWidth,
  sideways,
  leastRows = 0,
  clearance = 0,
  style,
  testID,
  ...forTracks
}) {
  const { scale, picking, onTimeOff } = forTracks;
  const { rowHeight } = scale;
  const scroller = useRef(null);
  const offset = useRef(0);
  const [topRow, setTopRow] = useState(0);
  const [height, setHeight] = useState(useWindowDimensions().height / 2);
  const { placed, rows } = withFirstRows(lanes);

  useImperativeHandle(ref, () => ({
    reveal(laneId, row = 0) {
      const top = (placed.find(({ lane }) => lane.id === laneId).firstRow + row) * rowHeight;
      const y = Math.min(top, Math.max(offset.current, top + rowHeight - height));
      scroller.current.scrollTo({ y, animated: false });
    },
  }));

  function noteScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    setTopRow(Math.floor(offset.current / rowHeight));
  }

  const [from, until] = [topRow - SPARE_ROWS, topRow + height / rowHeight + SPARE_ROWS];
  const inSight = placed
    .filter(({ lane, firstRow }) => firstRow < until && firstRow + lane.rows > from)
    .map(({ lane, firstRow }) => ({
      lane,
      style: [
        styles.lane,
        { top: firstRow * rowHeight, height: Math.max(lane.rows, leastRows) * rowHeight },
      ],
      isInSight: ({ row }) => firstRow + row >= from && firstRow + row < until,
    }));

  return (
    <ScrollView
      ref={scroller}
      testID={testID}
      style={style}
      contentContainerStyle={[
        styles.content,
        { height: Math.max(rows, leastRows) * rowHeight + clearance },
      ]}
      scrollEventThrottle={16}
      onScroll={noteScroll}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {nameWidth && (
        <View style={{ width: nameWidth }}>
          {inSight.map((props) => (
            <LaneName key={props.lane.id} {...props} picking={picking} onTimeOff={onTimeOff} />
          ))}
        </View>
      )}
      <ScrollView {...sideways} tabIndex={0} showsHorizontalScrollIndicator={false}>
        <View style={{ width: scale.width }}>
          <HourLines scale={scale} />
          {inSight.map((props) => (
            <LaneTrack key={props.lane.id} {...props} {...forTracks} />
          ))}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row' },
  lane: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderColor: colors.line },
});
