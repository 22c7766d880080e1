import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spanOfDays } from '../../../../rules/board';
import { isFinished } from '../../../../rules/status';
import { addDays } from '../../../../rules/time';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Loading from '../../../components/Loading';
import { colors } from '../../../constants/theme';
import { useFormats } from '../../../services/language';
import { useRideLists } from '../../../services/rides.service';
import { dayQuery } from '../../../services/sync/standingLists';
import TimeOffDialog from '../../timeOff/TimeOffDialog';
import { NEW_RIDE_CLEARANCE } from '../board/NewRideButton';
import usePointerHold from '../board/usePointerHold';
import HourScale from './HourScale';
import LaneList from './LaneList';
import LaneName from './LaneName';
import MoveBar from './MoveBar';
import useDrag from './useDrag';
import useDrawnRides from './useDrawnRides';
import useHeld from './useHeld';
import useLanes, { findBlock, listedRidesOf } from './useLanes';
import useMoves from './useMoves';
import usePickedRide from './usePickedRide';
import useScale from './useScale';
import useScheduleKeys from './useScheduleKeys';
import useSchedulePlace from './useSchedulePlace';

const NAME_WIDTH = { wide: 190, narrow: 116 };
// Beyond this share of the height, the unassigned rides scroll by themselves.
const UNASSIGNED_SHARE = 0.4;

/**
 * A board's day in lanes. Like the list's rows, rides wait for the pointer to rest before they move.
 * A `proposal` is `{choices, notes, change(ride, choice)}`: by ride id, a `{driverId, carId}` to draw
 * and a text to show, and what to call in place of saving a move. `ref` has the keys' commands.
 */
export default function Schedule({ ref, view, board, proposal, isWide, onOpen, children }) {
  const { t } = useTranslation();
  const formats = useFormats();
  // A tick of the clock redraws every block, which this spreads over short tasks.
  const facts = useDeferredValue(board.indexed.facts);
  const { days, lanes: kind, rideId } = view;
  const { isLoaded, error } = board.loading;
  const frame = useRef(null);
  const [room, setRoom] = useState(useWindowDimensions());
  const [timeOff, setTimeOff] = useState(null);
  const nameWidth = NAME_WIDTH[isWide ? 'wide' : 'narrow'];
  const trackWidth = room.width - nameWidth;
  const day = useMemo(() => spanOfDays(days, facts.timezone), [days, facts.timezone]);
  const scale = useScale(day, view.zoom === 'day' && trackWidth);

  const { isHeld, hasMouse, handlers } = usePointerHold();
  const moves = useMoves(board.rides, proposal);
  const drawn = useDrawnRides(board, view, moves.choices, isHeld);
  const lanes = useLanes(drawn, view, day, moves.choices);
  const [unassigned, ...others] = lanes;
  const picking = usePickedRide({ lanes, kind, board, moves });
  useDrag(frame, picking);
  // A ride can run into the next day, and a shift can have begun on the one before.
  useRideLists(
    isLoaded
      ? [1, ...(picking.picked ? [-1] : [])].map((count) => dayQuery(addDays(days[0], count)))
      : [],
  );

  const { sideways, unassignedList, laneList, ...place } = useSchedulePlace({
    view,
    lanes,
    scale,
    trackWidth,
    now: board.indexed.facts.now,
    isLoaded,
  });
  const mostRows = Math.max(
    1,
    Math.round((room.height * UNASSIGNED_SHARE) / scale.rowHeight - 0.5),
  );
  // Half a row shows that there are more.
  const neededRows = Math.min(unassigned.rows, mostRows + 0.5);
  // The lanes below don't move up under the pointer as it empties.
  const unassignedRows = Math.max(
    neededRows,
    useHeld(neededRows, hasMouse || isHeld, [day, kind, isLoaded]),
  );

  const { onBlur, ...focus } = useScheduleKeys(ref, { view, lanes, picking, moves, place });

  // Blocks are drawn again only when their own props change, so they get one lasting function.
  const press = useRef(null);
  const onPress = useCallback((ride) => press.current(ride), []);
  useEffect(() => {
    press.current = ({ id }) => {
      const picksUp = !isWide || picking.picked;
      if (!picksUp || !picking.pickUp(id, picking.picked?.by ?? 'tap')) onOpen(id);
    };
  });

  const forLanes = {
    t,
    formats,
    scale,
    picking,
    proposal,
    facts,
    rides: board.rides,
    clashes: board.clashes,
    currentId: rideId,
    onPress,
    onTimeOff: setTimeOff,
    ...focus,
  };
  const openRide = useMemo(() => findBlock(lanes, rideId)?.block.ride, [lanes, rideId]);
  const drawnCount = useMemo(() => listedRidesOf(lanes).length, [lanes]);
  const elsewhere = view.query ? 0 : drawn.listed.length - drawnCount;
  const isUnknown = !isLoaded && board.listed.length === 0;

  return (
    <Fill>
      <Fill
        ref={frame}
        testID="schedule"
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout)}
        onBlur={onBlur}
        {...handlers}
      >
        <ScrollView
          {...sideways.hours}
          role="group"
          aria-label={t('schedule.hours')}
          tabIndex={0}
          style={[styles.hours, { marginLeft: nameWidth }]}
        >
          <HourScale scale={scale} />
        </ScrollView>
        <View style={[styles.unassigned, { height: unassignedRows * scale.rowHeight + 1 }]}>
          <LaneName lane={unassigned} picking={picking} style={{ width: nameWidth }} />
          <LaneList
            {...forLanes}
            ref={unassignedList}
            lanes={[unassigned]}
            leastRows={unassignedRows}
            sideways={sideways.unassigned}
          />
        </View>
        <LaneList
          {...forLanes}
          ref={laneList}
          testID="lanes"
          lanes={others}
          nameWidth={nameWidth}
          clearance={isWide ? 0 : NEW_RIDE_CLEARANCE}
          sideways={sideways.lanes}
        />
        {/* Empty lanes would say that everyone is free. */}
        {isUnknown && (
          <View style={[StyleSheet.absoluteFill, styles.cover]}>
            <Loading error={error} />
          </View>
        )}
        {children}
      </Fill>
      <MoveBar
        kind={kind}
        picking={picking}
        moves={moves}
        isLoading={!isLoaded && !error}
        showsHint={!proposal}
        movable={openRide && !isFinished(openRide) && openRide}
        onOpen={onOpen}
      >
        {elsewhere > 0 && (
          <Button
            kind="text"
            label={t('schedule.elsewhere', { count: elsewhere })}
            onPress={() => view.show({ view: 'list' })}
          />
        )}
      </MoveBar>
      {moves.question}
      {timeOff && <TimeOffDialog {...timeOff} day={days[0]} onClose={() => setTimeOff(null)} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  hours: { flexGrow: 0, flexShrink: 0 },
  unassigned: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.sheet,
  },
  cover: { backgroundColor: colors.page },
});
