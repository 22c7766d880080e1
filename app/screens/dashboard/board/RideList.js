import { FlashList } from '@shopify/flash-list';
import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toInstant } from '../../../../rules/time';
import { withDayHeadings } from '../../../../rules/trips';
import DayHeading from '../../../components/DayHeading';
import Fill from '../../../components/Fill';
import Loading from '../../../components/Loading';
import { useCompany } from '../../../services/account.service';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import ListPill from './ListPill';
import { NEW_RIDE_CLEARANCE } from './NewRideButton';
import RideRow from './RideRow';
import useListPlace from './useListPlace';
import usePointerHold from './usePointerHold';
import useSteadyRows, { keyOf } from './useSteadyRows';

// FlashList's own anchoring would follow a ride to its new time.
const NO_ANCHORING = { disabled: true };

// What rows need goes around FlashList, which measures all of them again whenever a prop changes.
const RowContext = createContext(null);

function ListedRide({ id }) {
  const { clashes, selectedId, tickedIds, nextId, ...shared } = useContext(RowContext);
  return (
    <RideRow
      {...shared}
      id={id}
      clashes={clashes.get(id)}
      isSelected={id === selectedId}
      isTicked={tickedIds?.has(id)}
      followsNow={id === nextId}
    />
  );
}

const renderRow = ({ item }) => (item.id ? <ListedRide id={item.id} /> : <DayHeading day={item} />);

const typeOf = (row) => (row.id ? 'ride' : 'day');

/** Rides under their dates. Its `ref` has `step(direction)`, which opens a neighbouring ride. */
export default function RideList({
  ref,
  rides,
  loading,
  goal,
  onArrive,
  onLeave,
  empty,
  ...forRows
}) {
  const { isWide, selectedId, onOpen } = forRows;
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useCompany();
  const list = useRef(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const noteDrawn = useCallback(() => setIsDrawn(true), []);
  const { handlers, ...pointer } = usePointerHold();
  const rows = useMemo(() => withDayHeadings(rides, timezone), [rides, timezone]);
  const { shown, shift, unshift, onLaidOut, onHover } = useSteadyRows(list, rows, pointer);

  const now = toInstant(useNow());
  const nextIndex = shown.findIndex(({ pickupAt }) => pickupAt >= now);
  const nextId = shown[nextIndex - 1]?.id && shown[nextIndex].id;
  const { neighbourOf } = useListPlace(list, {
    rows: shown,
    selectedId,
    nextIndex,
    goal: isDrawn && goal,
    isWhole:
      isDrawn &&
      (loading.isLoaded || Boolean(loading.error)) &&
      (pointer.isHeld || shown.length >= rows.length),
    onArrive,
    onLeave,
  });
  useImperativeHandle(ref, () => ({
    step(direction) {
      const neighbour = neighbourOf(direction);
      unshift();
      if (neighbour) onOpen(neighbour.id);
    },
  }));

  const hasSeveralDays = rows.length > rides.length + 1;
  const [topRow, setTopRow] = useState(null);
  const noteTopRow = useCallback(({ viewableItems }) => setTopRow(viewableItems[0]?.item), []);

  const topDay = hasSeveralDays && topRow?.id && formats.date(topRow.pickupAt);
  const outOfSight = shift < 0 ? t('board.moreAbove') : topDay;

  // Whoever scrolls the list has chosen its place.
  function takeOver() {
    onArrive();
    unshift();
  }

  // The board says what saved rides lack.
  const showsSaved = rides.length > 0 && loading.error?.code === 'unreachable';
  const isLoading = (!loading.isLoaded || loading.hasMore) && !showsSaved;
  return (
    <Fill testID="rides" style={styles.clipped} {...handlers}>
      <RowContext value={{ ...forRows, nextId, onHover }}>
        <Fill
          style={{ top: shift }}
          onWheel={takeOver}
          onTouchStart={takeOver}
          onPointerDown={onArrive}
        >
          <FlashList
            ref={list}
            data={shown}
            renderItem={renderRow}
            keyExtractor={keyOf}
            getItemType={typeOf}
            maintainVisibleContentPosition={NO_ANCHORING}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!isWide && styles.clearOfButton}
            onLoad={noteDrawn}
            onCommitLayoutEffect={onLaidOut}
            onViewableItemsChanged={noteTopRow}
            onEndReached={loading.hasMore ? loading.loadMore : undefined}
            ListEmptyComponent={isLoading || rides.length > 0 ? null : empty}
            ListFooterComponent={isLoading ? <Loading error={loading.error} /> : null}
          />
        </Fill>
      </RowContext>
      {outOfSight ? <ListPill>{outOfSight}</ListPill> : null}
    </Fill>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  clearOfButton: { paddingBottom: NEW_RIDE_CLEARANCE },
});
