import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { line } from '../../../locales/formats';
import { byPickup, periodsAt, withDayHeadings } from '../../../rules/trips';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DayHeading from '../../components/DayHeading';
import EmptyState from '../../components/EmptyState';
import LiveBadge from '../../components/LiveBadge';
import Loading from '../../components/Loading';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenTitle from '../../components/ScreenTitle';
import StatusBadge from '../../components/StatusBadge';
import { useCompany } from '../../services/account.service';
import { useNow, useToday } from '../../services/clock.service';
import { useFormats } from '../../services/language';
import { useRideLists, useRides } from '../../services/rides.service';
import { boardQueries } from '../../services/sync/standingLists';

export default function Rides({ navigation }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useCompany();
  const { isLoaded, error } = useRideLists(boardQueries(useToday()));
  const rides = [...useRides().values()].filter(periodsAt(useNow(), timezone).today).sort(byPickup);
  const book = () => navigation.navigate('Reservation');

  const renderRow = ({ item }) =>
    item.id ? (
      <Card onPress={() => navigation.navigate('TripDetail', { id: item.id })}>
        <Row spread>
          <AppText variant="heading">{formats.time(item.pickupAt)}</AppText>
          <StatusBadge status={item.status} />
        </Row>
        <AppText>
          {line(
            item.customerName,
            item.passengerCount,
            item.vehicleType,
            item.driverName ?? t('ride.unassigned'),
          )}
        </AppText>
      </Card>
    ) : (
      <DayHeading day={item} />
    );

  const nothing = isLoaded ? (
    <EmptyState icon="calendar-blank-outline" title={t('board.empty')}>
      <Button label={t('board.schedule')} onPress={book} />
    </EmptyState>
  ) : (
    <Loading error={error} />
  );

  return (
    <Screen>
      <ScreenTitle title={t('board.title')}>
        <LiveBadge />
        <Button icon="plus" label={t('board.newRide')} onPress={book} />
      </ScreenTitle>
      <FlashList
        data={withDayHeadings(rides, timezone)}
        renderItem={renderRow}
        keyExtractor={(row) => row.id ?? row}
        ListEmptyComponent={nothing}
      />
    </Screen>
  );
}
