import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fromTo, line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Fill from '../../../components/Fill';
import useQuestions from '../../../components/form/useQuestions';
import { space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';
import Standing from '../detail/Standing';
import DriverList from '../DriverList';
import BusyCheck from './BusyCheck';
import { confirmDriver } from './ClashQuestion';
import HintLimit from './HintLimit';
import useDriverOptions from './useDriverOptions';

/** Each part keeps to one line, so that a change to the ride doesn't move the names below. */
function RideSummary({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const passengers = t('ride.passengers', { count: ride.passengerCount });
  return (
    <View style={styles.summary}>
      <AppText bold numberOfLines={1}>
        {line(...new Set([ride.customerName, ride.passengerName]))}
      </AppText>
      <AppText variant="small" numberOfLines={1}>
        {fromTo(ride.pickup.text, ride.dropoff?.text)}
      </AppText>
      <AppText variant="small" tone="muted" numberOfLines={1}>
        {line(
          formats.dateTime(ride.pickupAt),
          formats.duration(ride.durationMin),
          ride.vehicleType,
          passengers,
        )}
      </AppText>
      <Standing ride={ride} />
    </View>
  );
}

/**
 * One tap on a name calls `onChoose({driverId, carId?})` for the rides, after asking about any clash.
 * `notice` says why the last choice wasn't saved, and `choices` is that of `usePlan`.
 */
export default function DriverPicker({ rides, choices, disabled, notice, onChoose, onClose }) {
  const { t } = useTranslation();
  const { ask, question } = useQuestions();
  const { options, isOrdered, plan, check } = useDriverOptions(rides, { choices });
  const isChange = ({ value }) => rides.some(({ driverId }) => (driverId ?? '') !== value);
  const choose = (driverId) =>
    confirmDriver(ask, rides, driverId || null, plan).then(onChoose, () => {});

  if (question) return question;
  return (
    <Dialog
      title={
        rides.length === 1
          ? t('detail.driverFor', { number: rides[0].number })
          : t('planning.picker.forSeveral', { count: rides.length })
      }
      scrolls={false}
      onClose={onClose}
      actions={
        <>
          <Fill>
            <BusyCheck check={check} />
          </Fill>
          <Button kind="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {rides.length === 1 ? (
        <RideSummary ride={rides[0]} />
      ) : (
        <AppText variant="small" tone="muted" numberOfLines={1}>
          {rides.map(({ number }) => `#${number}`).join(', ')}
        </AppText>
      )}
      <HintLimit rides={rides} />
      <DriverList
        options={isOrdered ? options.filter(isChange) : null}
        hintLines={2}
        disabled={disabled}
        notice={notice}
        onChoose={choose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.tight },
});
