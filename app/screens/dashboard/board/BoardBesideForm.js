import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Activity, memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays } from '../../../../rules/time';
import EmptyState from '../../../components/EmptyState';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import { useBoardFacts } from '../../../services/board.service';
import { selectRide } from '../../../store/shownRides';
import ReassignDialog from '../../ride/detail/ReassignDialog';
import BoardTitle from './BoardTitle';
import DayStepper from './DayStepper';
import RideList from './RideList';
import TableHead from './TableHead';
import useBoardRides from './useBoardRides';
import useBoardView from './useBoardView';
import useListGoal from './useListGoal';

/** Its days are turned here and not in the URL, which is the form's. */
function useViewOf(day) {
  const [turned, setTurned] = useState({});
  const view = useBoardView({ date: day, ...turned[day] });
  return useMemo(() => {
    const browse = (params) => setTurned((last) => ({ [day]: { ...last[day], ...params } }));
    const turnPage = (step) => browse({ date: addDays(view.days[0], step * view.days.length) });
    return { ...view, browse, turnPage };
  }, [view, day]);
}

/** The live list of the `day` that the form is for. Memoised, so that typing doesn't redraw it. */
export default memo(function BoardBesideForm({ day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useViewOf(day);
  const facts = useBoardFacts();
  const { listed, clashes, loading } = useBoardRides(view, facts);
  const { name, seekNow, ...placing } = useListGoal(view);
  const [assigningId, setAssigningId] = useState('');
  const assigning = useSelector((state) => selectRide(state, assigningId));
  const open = useCallback((id) => navigation.push('TripDetail', { id }), [navigation]);

  return (
    <Fill role="region" aria-label={t('board.title')}>
      <Row wrap style={styles.bar}>
        <BoardTitle />
        <Fill least={300}>
          <DayStepper view={view} />
        </Fill>
      </Row>
      <TableHead />
      <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
        <RideList
          key={name}
          isWide
          rides={listed}
          clashes={clashes}
          facts={facts}
          loading={loading}
          {...placing}
          onOpen={open}
          onAssign={setAssigningId}
          empty={<EmptyState icon="calendar-blank-outline" title={t('board.empty')} />}
        />
      </Activity>
      {assigning && <ReassignDialog ride={assigning} onClose={() => setAssigningId('')} />}
    </Fill>
  );
});

const styles = StyleSheet.create({
  bar: { padding: space.page, paddingBottom: 0 },
});
