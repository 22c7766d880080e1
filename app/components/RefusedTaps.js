import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useFormats } from '../services/language';
import { useQueue } from '../services/rides.service';
import AppText from './AppText';
import Callout from './Callout';
import Fill from './Fill';
import IconButton from './IconButton';
import useSentText, { sentOf } from './useSentText';
import useTripName from './useTripName';

/** A trip that was cancelled while it was driven offline is one piece of news, not four. */
function byTripAndReason(refused) {
  const groups = {};
  for (const item of refused)
    (groups[`${item.reservationId} ${item.passedOn || item.message}`] ??= []).push(item);
  return Object.values(groups);
}

function Refusal({ items }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const sentText = useSentText();
  const queue = useQueue();
  const [{ reservationId: id, number, message: reason, passedOn }] = items;
  const trip = useTripName({ id, number });
  const attempts = items
    .map((item) =>
      t('trips.attempt', { what: sentText(sentOf(item)), time: formats.time(item.at) }),
    )
    .join(', ');
  const dismiss = () => items.forEach((item) => queue.dismissRefusal(item.id));
  const calmWords = items.some(({ newStatus }) => newStatus)
    ? 'times.late.passedOn'
    : 'times.late.extrasPassedOn';
  return (
    <Callout urgent={!passedOn} role={passedOn ? 'status' : 'alert'} style={styles.alert}>
      <Fill>
        <AppText variant="small">
          {t(passedOn ? calmWords : 'trips.refused', { trip, reason, attempts })}
        </AppText>
      </Fill>
      <IconButton icon="close" label={t('common.dismiss')} onPress={dismiss} />
    </Callout>
  );
}

/** What the server refused of a driver's queue, or passed on to the office. Each stays until dismissed. */
export default function RefusedTaps({ refused }) {
  return byTripAndReason(refused).map((items) => <Refusal key={items[0].id} items={items} />);
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.tight,
    paddingRight: 0,
  },
});
