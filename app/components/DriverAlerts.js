import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { space } from '../constants/theme';
import { useFormats } from '../services/language';
import { useQueue } from '../services/rides.service';
import { selectRefused } from '../store/queue';
import { lossDismissed, selectLostTrips } from '../store/rides';
import AppText from './AppText';
import Callout from './Callout';
import Fill from './Fill';
import IconButton from './IconButton';

/** A trip that was cancelled while it was driven offline is one piece of news, not four. */
function byTripAndReason(refused) {
  const groups = {};
  for (const item of refused) (groups[`${item.reservationId} ${item.message}`] ??= []).push(item);
  return Object.values(groups);
}

function useAlerts() {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useDispatch();
  const queue = useQueue();

  const attemptText = ({ newStatus, kind, at }) =>
    t('trips.attempt', {
      what: t(newStatus ? `ride.status.${newStatus}` : `ride.report.${kind}`),
      time: formats.time(at),
    });
  const refusals = byTripAndReason(useSelector(selectRefused)).map((items) => ({
    id: items[0].id,
    text: t('trips.refused', {
      number: items[0].number,
      reason: items[0].message,
      attempts: items.map(attemptText).join(', '),
    }),
    dismiss: () => items.forEach(({ id }) => queue.dismissRefusal(id)),
  }));
  const losses = Array.from(useSelector(selectLostTrips), ([id, number]) => ({
    id,
    text: t('ride.noLongerYours', { number }),
    dismiss: () => dispatch(lossDismissed(id)),
  }));
  return [...refusals, ...losses];
}

/** What a driver must not miss: refused taps and trips taken away. Each stays until dismissed. */
export default function DriverAlerts() {
  const { t } = useTranslation();
  const alerts = useAlerts();
  if (alerts.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {alerts.map(({ id, text, dismiss }) => (
        <Callout key={id} urgent role="alert" style={styles.alert}>
          <Fill>
            <AppText variant="small">{text}</AppText>
          </Fill>
          <IconButton icon="close" label={t('common.dismiss')} onPress={dismiss} />
        </Callout>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  content: { gap: space.small, paddingHorizontal: space.page, paddingTop: space.small },
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.tight,
    paddingRight: 0,
  },
});
