import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useDrivers } from '../../../services/team.service';

function NoRides({ span, onBook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lacksDrivers = useDrivers()?.length === 0;
  // Only an operator on the web has that tab.
  const canHire = lacksDrivers && navigation.getState().routeNames.includes('Team');
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(span === 'week' ? 'board.emptyWeek' : 'board.empty')}
      hint={lacksDrivers && t(canHire ? 'board.firstDriverHint' : 'form.noDrivers')}
    >
      {canHire && (
        <Button label={t('board.firstDriver')} onPress={() => navigation.navigate('Team')} />
      )}
      <Button kind={canHire ? 'outline' : 'primary'} label={t('board.schedule')} onPress={onBook} />
      {canHire && (
        <Button
          kind="text"
          label={t('files.import.offer')}
          onPress={() => navigation.navigate('Import', { kind: 'drivers' })}
        />
      )}
    </EmptyState>
  );
}

/** Why the list is empty, and the way on from there. */
export default function EmptyBoard({ view: { span, filter, driverId, query, browse }, onBook }) {
  const { t } = useTranslation();
  if (query)
    return (
      <EmptyState
        icon="magnify"
        title={t('board.search.none', { query })}
        hint={t('board.search.noneHint')}
      />
    );
  if (filter === 'all' && !driverId) return <NoRides span={span} onBook={onBook} />;

  const words =
    filter === 'attention' && !driverId
      ? { icon: 'check-circle-outline', title: t('board.calm'), hint: t('board.calmHint') }
      : { icon: 'filter-outline', title: t('board.noneFiltered') };
  return (
    <EmptyState {...words}>
      <Button
        kind="outline"
        label={t('board.showAll')}
        onPress={() => browse({ filter: 'all', driver: '' })}
      />
    </EmptyState>
  );
}
