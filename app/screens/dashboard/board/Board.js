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
import EmptyBoard from './EmptyBoard';
import MissingRides from './MissingRides';
import NewRideButton from './NewRideButton';
import PhoneToolbar from './PhoneToolbar';
import RideList from './RideList';
import StatusChips from './StatusChips';
import TableHead from './TableHead';
import useBoardKeys from './useBoardKeys';
import useBoardRides from './useBoardRides';
import useListGoal from './useListGoal';
import WideToolbar from './WideToolbar';

export default function Board({ view, isWide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useBoardFacts();
  const { listed, counts, clashes, loading, isOnDevice } = useBoardRides(view, facts);
  const list = useRef(null);
  const searchBox = useRef(null);
  const { name: listName, seekNow, ...placing } = useListGoal(view);
  const [assigningId, setAssigningId] = useState('');
  const assigning = useSelector((state) => selectRide(state, assigningId));

  const book = useCallback(
    () => navigation.navigate('Reservation', { date: view.days[0] }),
    [navigation, view.days],
  );
  const jumpToNow = useCallback(() => {
    view.browse({ date: view.today });
    seekNow();
  }, [view, seekNow]);
  const openAlone = useCallback((id) => navigation.navigate('TripDetail', { id }), [navigation]);

  useBoardKeys({
    next: () => list.current.step(1),
    previous: () => list.current.step(-1),
    earlier: () => view.turnPage(-1),
    later: () => view.turnPage(1),
    now: jumpToNow,
    search: () => searchBox.current?.focus(),
    book,
    assign: () => setAssigningId(view.rideId),
    close: () => view.select(''),
  });

  // In a browser a covered screen has no size, and a list that measured it would lose its place.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  const isFromCache =
    loading.error?.code === 'unreachable' && !loading.isLoaded && listed.length > 0;
  const Toolbar = isWide ? WideToolbar : PhoneToolbar;
  return (
    <Fill>
      <Toolbar view={view} searchBox={searchBox} onNow={jumpToNow} onBook={book} />
      <StatusChips view={view} counts={counts} isWide={isWide} />
      {view.query ? (
        <AppText variant="small" tone="muted" style={styles.scope}>
          {t(isOnDevice ? 'board.search.onDevice' : 'board.search.scope')}
        </AppText>
      ) : null}
      {isWide && <TableHead />}
      <Fill>
        <Activity mode={isCovered ? 'hidden' : 'visible'}>
          <RideList
            // Another list doesn't wait for the pointer to rest.
            key={[isWide, listName].join()}
            ref={list}
            rides={listed}
            clashes={clashes}
            facts={facts}
            loading={loading}
            isWide={isWide}
            selectedId={view.rideId}
            {...placing}
            onOpen={isWide ? view.select : openAlone}
            onAssign={setAssigningId}
            empty={<EmptyBoard view={view} onBook={book} />}
          />
        </Activity>
        {!isWide && <NewRideButton onPress={book} />}
      </Fill>
      {isFromCache && <MissingRides days={view.days} />}
      {assigning && <ReassignDialog ride={assigning} onClose={() => setAssigningId('')} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: space.page, paddingTop: space.small },
});
