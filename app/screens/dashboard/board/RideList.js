import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { toInstant } from '../../../../rules/time';
import { withDayHeadings } from '../../../../rules/trips';
import DayHeading from '../../../components/DayHeading';
import Fill from '../../../components/Fill';
import Loading from '../../../components/Loading';
import { NEW_RIDE_CLEARANCE } from './NewRideButton';
import RideRow from './RideRow';
import useListPlace from './useListPlace';
import usePointerHold from './usePointerHold';
import useSteadyRows, { keyOf } from './useSteadyRows';

const typeOf = (row) => (row.id ? 'ride' : 'day');

// FlashList's own anchoring would follow a ride to its new time.
const NO_ANCHORING = { disabled: true };

/** Rides under their dates. Its `ref` has `step(direction)`, which opens a neighbouring ride. */
export default function RideList({
  ref,
  rides,
  clashes,
  facts,
  loading,
  isWide,
  selectedId,
  seeksNow,
  onFoundNow,
  onOpen,
  onAssign,
  empty,
}) {
  const list = useRef(null);
  const { isHeld, handlers } = usePointerHold();
  const rows = useMemo(() => withDayHeadings(rides, facts.timezone), [rides, facts.timezone]);
  const { shown, onLaidOut, onHover } = useSteadyRows(list, rows, isHeld);

  const now = toInstant(facts.now);
  const nextIndex = shown.findIndex(({ pickupAt }) => pickupAt >= now);
  const { neighbourOf } = useListPlace(list, {
    rows: shown,
    selectedId,
    nowIndex: seeksNow ? nextIndex : null,
    isWhole: (loading.isLoaded || Boolean(loading.error)) && shown.length === rows.length,
    onFoundNow,
  });
  useImperativeHandle(ref, () => ({
    step(direction) {
      const neighbour = neighbourOf(direction);
      if (neighbour) onOpen(neighbour.id);
    },
  }));

  const renderRow = ({ item, index }) =>
    item.id ? (
      <RideRow
        id={item.id}
        clash={clashes.get(item.id)?.number}
        facts={facts}
        isWide={isWide}
        isSelected={item.id === selectedId}
        followsNow={index === nextIndex && Boolean(shown[index - 1].id)}
        onOpen={onOpen}
        onAssign={onAssign}
        onHover={onHover}
      />
    ) : (
      <DayHeading day={item} />
    );

  // Saved rides speak for themselves under the Offline banner.
  const showsSaved = shown.length > 0 && loading.error?.code === 'unreachable';
  const isLoading = (!loading.isLoaded || loading.hasMore) && !showsSaved;
  return (
    <Fill testID="rides" {...handlers}>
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
        onEndReached={loading.hasMore ? loading.loadMore : undefined}
        ListEmptyComponent={isLoading ? null : empty}
        ListFooterComponent={isLoading ? <Loading error={loading.error} /> : null}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  clearOfButton: { paddingBottom: NEW_RIDE_CLEARANCE },
});
