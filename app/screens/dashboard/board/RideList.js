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
import { StyleSheet } from 'react-native';
import { toInstant } from '../../../../rules/time';
import { withDayHeadings } from '../../../../rules/trips';
import DayHeading from '../../../components/DayHeading';
import Fill from '../../../components/Fill';
import Loading from '../../../components/Loading';
import { useCompany } from '../../../services/account.service';
import { useNow } from '../../../services/clock.service';
import DayInSight from './DayInSight';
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
  const { clashes, selectedId, nextId, ...shared } = useContext(RowContext);
  return (
    <RideRow
      {...shared}
      id={id}
      clash={clashes.get(id)?.number}
      isSelected={id === selectedId}
      followsNow={id === nextId}
    />
  );
}

const renderRow = ({ item }) => (item.id ? <ListedRide id={item.id} /> : <DayHeading day={item} />);

const typeOf = (row) => (row.id ? 'ride' : 'day');

/** Rides under their dates. Its `ref` has `step(direction)`, which opens a neighbouring ride. */
export default function RideList({ ref, rides, loading, seeksNow, onFoundNow, empty, ...forRows }) {
  const { isWide, selectedId, onOpen } = forRows;
  const { timezone } = useCompany();
  const list = useRef(null);
  const { isHeld, handlers } = usePointerHold();
  const rows = useMemo(() => withDayHeadings(rides, timezone), [rides, timezone]);
  const { shown, onLaidOut, onHover } = useSteadyRows(list, rows, isHeld);

  const now = toInstant(useNow());
  const nextIndex = shown.findIndex(({ pickupAt }) => pickupAt >= now);
  const nextId = shown[nextIndex - 1]?.id && shown[nextIndex].id;
  const { neighbourOf } = useListPlace(list, {
    rows: shown,
    selectedId,
    nowIndex: seeksNow ? nextIndex : null,
    isWhole:
      (loading.isLoaded || Boolean(loading.error)) && (isHeld || shown.length === rows.length),
    onFoundNow,
  });
  useImperativeHandle(ref, () => ({
    step(direction) {
      const neighbour = neighbourOf(direction);
      if (neighbour) onOpen(neighbour.id);
    },
  }));

  const hasSeveralDays = rows.length > rides.length + 1;
  const [topRow, setTopRow] = useState(null);
  const noteTopRow = useCallback(({ viewableItems }) => setTopRow(viewableItems[0]?.item), []);

  // Saved rides speak for themselves under the Offline banner.
  const showsSaved = rides.length > 0 && loading.error?.code === 'unreachable';
  const isLoading = (!loading.isLoaded || loading.hasMore) && !showsSaved;
  return (
    <Fill testID="rides" {...handlers}>
      <RowContext value={{ ...forRows, nextId, onHover }}>
        <FlashList
          ref={list}
          data={shown}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          maintainVisibleContentPosition={NO_ANCHORING}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={!isWide && styles.clearOfButton}
          onCommitLayoutEffect={onLaidOut}
          onViewableItemsChanged={noteTopRow}
          onEndReached={loading.hasMore ? loading.loadMore : undefined}
          ListEmptyComponent={isLoading || rides.length > 0 ? null : empty}
          ListFooterComponent={isLoading ? <Loading error={loading.error} /> : null}
        />
      </RowContext>
      {hasSeveralDays && topRow?.id && <DayInSight ride={topRow} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  clearOfButton: { paddingBottom: NEW_RIDE_CLEARANCE },
});
