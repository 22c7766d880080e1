import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inPlace } from '../../../../locales/formats';
import { LIMITS } from '../../../../rules/limits';
import { shorten } from '../../../../rules/text';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import FormSection from '../../../components/form/FormSection';
import Icon from '../../../components/Icon';
import Loading from '../../../components/Loading';
import Row from '../../../components/Row';
import StatusBadge from '../../../components/StatusBadge';
import { useUnbilledInfiniteQuery } from '../../../services/invoices.service';
import { itemsOf } from '../../../services/pagedQuery';
import routeText from '../customers/routeText';
import useWhileShown from '../useWhileShown';

const SHOWN_AT_ONCE = 20;

const describe = (ride) => `${inPlace(ride.passengerName)}: ${routeText(ride)}`;

/** The customer's rides that are on no invoice and not among `lines`. Pressing one makes it a line. */
export default function UnbilledRides({ customerId, lines, formats, onAdd }) {
  const { t } = useTranslation();
  const query = useUnbilledInfiniteQuery(customerId, useWhileShown());
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);
  const taken = new Set(lines.map(({ reservationId }) => reservationId));
  const rides = itemsOf(query.data)?.filter(({ id }) => !taken.has(id));
  if (!rides) return <Loading error={query.error} onRetry={query.refetch} />;

  const completed = rides.filter(({ status }) => status === 'completed');
  const lineFor = (ride) => ({
    key: ride.id,
    reservationId: ride.id,
    trip: ride.trip,
    description: shorten(describe(ride), LIMITS.address),
    amount: formats.typed(ride.price.suggested),
  });

  function showMore() {
    if (rides.length <= shownCount) query.fetchNextPage();
    setShownCount(shownCount + SHOWN_AT_ONCE);
  }

  return (
    <FormSection title={t('invoices.unbilled')}>
      {completed.length > 1 && (
        <Button
          kind="outline"
          label={t('invoices.addCompleted', { rides: completed.length })}
          onPress={() => onAdd(completed.map(lineFor).reverse())}
        />
      )}
      {rides.slice(0, shownCount).map((ride) => (
        <Card key={ride.id} onPress={() => onAdd([lineFor(ride)])} style={styles.ride}>
          <Row>
            <StatusBadge status={ride.status} />
            <Fill />
            {ride.price.suggested !== null && (
              <AppText bold>{formats.money(ride.price.suggested)}</AppText>
            )}
            <Icon name="plus-circle" />
          </Row>
          <AppText>{describe(ride)}</AppText>
          <AppText variant="small" tone="muted">
            {formats.tripTimes(ride.trip)}
          </AppText>
        </Card>
      ))}
      {query.hasNextPage || rides.length > shownCount ? (
        <Button
          kind="text"
          label={t('invoices.earlierRides')}
          busy={query.isFetching}
          onPress={showMore}
        />
      ) : (
        rides.length === 0 && <AppText tone="muted">{t('invoices.allBilled')}</AppText>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  ride: { marginHorizontal: 0, marginBottom: 0 },
});
