import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Activity, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import { space } from '../../../constants/theme';
import { useBoardFacts } from '../../../services/board.service';
import { selectRide } from '../../../store/shownRides';
import ReassignDialog from '../../ride/detail/ReassignDialog';
import Schedule from '../schedule/Schedule';
import SuggestionBar from '../suggestions/SuggestionBar';
import useSuggestions from '../suggestions/useSuggestions';
import EmptyBoard from './EmptyBoard';
import MissingRides from './MissingRides';
import NewRideButton from './NewRideButton';
import PhoneToolbar from './PhoneToolbar';
import RideList from './RideList';
import SelectionBar from './SelectionBar';
import StatusChips from './StatusChips';
import TableHead from './TableHead';
import TripPane from './TripPane';
import useBoardKeys from './useBoardKeys';
import useBoardRides from './useBoardRides';
import useListGoal from './useListGoal';
import useSelection from './useSelection';
import WideToolbar from './WideToolbar';

function SearchScope({ isOnDevice, isSchedule }) {
  const { t } = useTranslation();
  const dates = isSchedule ? 'schedule.searchScope' : 'board.search.scope';
  return (
    <AppText variant="small" tone="muted" style={styles.scope}>
      {t(isOnDevice ? 'board.search.onDevice' : dates)}
    </AppText>
  );
}

export default function Board({ view, isWide }) {
  const navigation = useNavigation();
  const facts = useBoardFacts();
  const board = useBoardRides(view, facts);
  const { listed, counts, clashes, loading } = board;
  const isSchedule = view.layout === 'schedule';
  const list = useRef(null);
  const schedule = useRef(null);
  const selectionBar = useRef(null);
  const searchBox = useRef(null);
  const { name: listName, seekNow, ...placing } = useListGoal(view, isWide);
  const selection = useSelection(listName, listed);
  const isSelecting = Boolean(selection.ids);
  const suggestions = useSuggestions(view.days[0], board.indexed);
  const [assigningId, setAssigningId] = useState('');
  const assigning = useSelector((state) => selectRide(state, assigningId));

  const book = useCallback(
    () => navigation.navigate('Reservation', { date: view.days[0] }),
    [navigation, view.days],
  );
  const jumpToNow = useCallback(() => {
    view.browse({ date: view.today });
    (schedule.current?.showNow ?? seekNow)();
  }, [view, seekNow]);
  const openAlone = useCallback((id) => navigation.navigate('TripDetail', { id }), [navigation]);
  const onOpen = isWide ? view.select : openAlone;

  useBoardKeys({
    next: () => (schedule.current ?? list.current).step(1),
    previous: () => (schedule.current ?? list.current).step(-1),
    earlier: () => view.turnPage(-1),
    later: () => view.turnPage(1),
    now: jumpToNow,
    layout: () => view.show({ view: isSchedule ? 'list' : 'schedule' }),
    search: () => searchBox.current?.focus(),
    book,
    assign: () =>
      isSelecting
        ? selectionBar.current.assign()
        : setAssigningId(schedule.current?.currentId ?? view.rideId),
    tick: () => !isSchedule && view.rideId && selection.tick(view.rideId),
    move: () => schedule.current?.move(),
    undo: () => schedule.current?.undo?.(),
    close() {
      if (schedule.current?.putDown) schedule.current.putDown();
      else if (isSelecting) selection.select(null);
      else view.select('');
    },
  });

  const newRideButton = !isWide && !isSelecting && <NewRideButton onPress={book} />;
  const asSchedule = (
    // Trip Detail opens under the toolbar, which would otherwise wrap and move the lanes.
    <Fill style={styles.sideBySide}>
      <Schedule
        ref={schedule}
        view={view}
        board={board}
        proposal={suggestions.proposal}
        isWide={isWide}
        onOpen={onOpen}
      >
        {newRideButton}
      </Schedule>
      {isWide && view.rideId ? <TripPane view={view} /> : null}
    </Fill>
  );
  const asList = (
    <Fill>
      {isWide && <TableHead isSelecting={isSelecting} />}
      <RideList
        // Another list doesn't wait for the pointer to rest.
        key={listName}
        ref={list}
        rides={listed}
        clashes={clashes}
        facts={facts}
        loading={loading}
        isWide={isWide}
        selectedId={view.rideId}
        tickedIds={selection.ids}
        {...placing}
        onOpen={onOpen}
        onAssign={setAssigningId}
        onTick={selection.tick}
        empty={<EmptyBoard view={view} onBook={book} />}
      />
      {newRideButton}
    </Fill>
  );

  // In a browser a covered screen has no size, and a list that measured it would lose its place.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  const isFromCache =
    loading.error?.code === 'unreachable' && !loading.isLoaded && listed.length > 0;
  const Toolbar = isWide ? WideToolbar : PhoneToolbar;
  return (
    <Fill>
      <Toolbar
        view={view}
        searchBox={searchBox}
        isSelecting={isSelecting}
        onSelect={selection.select}
        onSuggest={suggestions.suggest}
        onNow={jumpToNow}
        onBook={book}
      />
      <StatusChips view={view} counts={counts} isWide={isWide} />
      {view.query ? <SearchScope isOnDevice={board.isOnDevice} isSchedule={isSchedule} /> : null}
      <Activity mode={isCovered ? 'hidden' : 'visible'}>
        {isSchedule ? asSchedule : asList}
      </Activity>
      {isSelecting && <SelectionBar ref={selectionBar} selection={selection} listed={listed} />}
      {isSchedule && suggestions.isOpen && (
        <SuggestionBar suggestions={suggestions} rideId={view.rideId} />
      )}
      {isFromCache && <MissingRides days={view.days} />}
      {assigning && <ReassignDialog ride={assigning} onClose={() => setAssigningId('')} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: space.page, paddingTop: space.small },
  sideBySide: { flexDirection: 'row', marginTop: space.tight },
});
