import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import DayHeading from '../../components/DayHeading';
import EmptyState from '../../components/EmptyState';
import ListHeading from '../../components/ListHeading';
import LiveBadge from '../../components/LiveBadge';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import ScreenTitle from '../../components/ScreenTitle';
import ActiveTrip from './trips/ActiveTrip';
import ListedTrip from './trips/ListedTrip';
import PeriodTabs, { PERIODS } from './trips/PeriodTabs';
import useTrips, { COMPLETED } from './trips/useTrips';

export default function MyTrips({ route, navigation }) {
  const { t } = useTranslation();
  const period = PERIODS.find((name) => name === route.params?.period) ?? 'today';
  const { active, rows, isLoaded, error, loadMore } = useTrips(period);

  // The next trip, and news of a change, each start at the top of a card that may be scrolled away.
  const list = useRef(null);
  const pinned = active && `${active.id} ${active.changedVersion}`;
  useEffect(() => {
    if (pinned) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pinned]);

  function renderRow({ item }) {
    if (item === COMPLETED) return <ListHeading>{t('trips.completed')}</ListHeading>;
    return item.id ? <ListedTrip ride={item} /> : <DayHeading day={item} />;
  }

  const nothing = isLoaded ? (
    <EmptyState icon="steering" title={t('trips.empty')} hint={t(`trips.emptyHint.${period}`)} />
  ) : (
    <Loading error={error} />
  );

  return (
    <Screen>
      <ScreenTitle title={t('trips.title')}>
        <LiveBadge />
      </ScreenTitle>
      <PeriodTabs period={period} onChange={(chosen) => navigation.setParams({ period: chosen })} />
      {/* Not FlashList, which would be a large part of what a driver's browser fetches. */}
      <FlatList
        key={period}
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id ?? row}
        onEndReached={loadMore}
        ListHeaderComponent={active && <ActiveTrip key={active.id} ride={active} />}
        ListEmptyComponent={active ? null : nothing}
      />
    </Screen>
  );
}
