import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Row from '../../../components/Row';
import StatusBadge from '../../../components/StatusBadge';
import { useCustomerRidesInfiniteQuery } from '../../../services/customers.service';
import { useFormats } from '../../../services/language';
import PagedList from '../PagedList';
import useWhileShown from '../useWhileShown';
import routeText from './routeText';

function CustomerRide({ item: ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('TripDetail', { id: ride.id })}>
      <Row spread>
        <AppText bold>{line(formats.fullDate(ride.pickupAt), formats.time(ride.pickupAt))}</AppText>
        <StatusBadge status={ride.status} />
      </Row>
      <AppText>{routeText(ride)}</AppText>
      <AppText variant="small" tone="muted">
        {line(t('ride.trip', { number: ride.number }), ride.passengerName)}
      </AppText>
    </Card>
  );
}

export default function CustomerRides({ id, header }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useCustomerRidesInfiniteQuery(id, useWhileShown())}
      Item={CustomerRide}
      header={header}
      empty={<EmptyState icon="calendar-blank-outline" title={t('customers.noRides')} />}
    />
  );
}
