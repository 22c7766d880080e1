import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { line } from '../../../../locales/formats';
import { LIMITS } from '../../../../rules/limits';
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
import useWhileShown from '../useWhileShown';
import useRideLines, { chargedExtrasOf, describeRide } from './useRideLines';

const SHOWN_AT_ONCE = 20;

const ADD_ALL = { completed: 'invoices.addCompleted', cancelled: 'invoices.addNoShows' };

/** The customer's rides that are on no invoice and not among `lines`. Pressing one adds its lines. */
export default function UnbilledRides({ customerId, lines, formats, onAdd }) {
  const { t } = useTranslation();
  const query = useUnbilledInfiniteQuery(customerId, useWhileShown());
  const { linesOf, cautionsOf } = useRideLines(formats);
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);
  const taken = new Set(lines.map(({ reservationId }) => reservationId));
  const rides = itemsOf(query.data)?.filter(({ id }) => !taken.has(id));
  if (!rides) return <Loading error={query.error} onRetry={query.refetch} />;

  /** The billable rides of one status, the earliest first, for as long as the invoice has room. */
  function allThatFit(status) {
    let room = LIMITS.invoiceLines - lines.length;
    return rides
      .filter((ride) => ride.billable && ride.status === status)
      .reverse()
      .filter((ride) => (room -= 1 + chargedExtrasOf(ride).length) >= 0);
  }

  function showMore() {
    if (rides.length <= shownCount) query.fetchNextPage();
    setShownCount(shownCount + SHOWN_AT_ONCE);
  }

  return (
    <FormSection title={t('invoices.unbilled')}>
      {Object.entries(ADD_ALL).map(([status, label]) => {
        const all = allThatFit(status);
        return (
          all.length > 1 && (
            <Button
              key={status}
              kind="outline"
              label={t(label, { rides: all.length })}
              onPress={() => onAdd(all.flatMap(linesOf))}
            />
          )
        );
      })}
      {rides.slice(0, shownCount).map((ride) => (
        <Card key={ride.id} onPress={() => onAdd(linesOf(ride))} style={styles.ride}>
          <Row>
            <StatusBadge status={ride.status} />
            <Fill />
            {ride.price.suggested !== null && (
              <AppText bold>{formats.money(ride.price.suggested)}</AppText>
            )}
            <Icon name="plus-circle" />
          </Row>
          <AppText>{describeRide(ride)}</AppText>
          <AppText variant="small" tone="muted">
            {formats.tripTimes(ride.trip)}
          </AppText>
          {chargedExtrasOf(ride).map((extra, index) => (
            <AppText key={index} variant="small">
              + {line(formats.extra(extra), formats.money(extra.amount))}
            </AppText>
          ))}
          {cautionsOf(ride) ? (
            <AppText variant="small" tone="amber">
              {cautionsOf(ride)}
            </AppText>
          ) : null}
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
