import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DRIVER_STEPS } from '../../../../rules/status';
import AppText from '../../../components/AppText';
import { space } from '../../../constants/theme';
import { useMay } from '../../../services/account.service';
import { useFormats } from '../../../services/language';
import Steps from './times/Steps';
import TimeDialog from './times/TimeDialog';

function stepsOf({ status, statusTimes, driverId }) {
  const steps = [driverId || statusTimes.assigned ? 'assigned' : 'scheduled', ...DRIVER_STEPS];
  if (status !== 'cancelled') return steps;
  // A no-show's arrival may have to be filled in afterwards.
  return [...steps.filter((step, index) => index < 3 || statusTimes[step]), status];
}

/** The steps of the ride's driver, after those of any earlier ones. The office can correct each. */
export default function Timeline({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const mayCorrect = useMay('manageRides');
  const [corrected, setCorrected] = useState(null);
  const { pickupAt, legs } = ride;

  return (
    <View style={styles.timeline}>
      {legs.map((leg, index) => {
        const time = formats.timeBeside(leg.endedAt, pickupAt);
        const label = t('times.handover.leg', { name: leg.driverName ?? t('ride.none'), time });
        const steps = DRIVER_STEPS.filter((step) => step !== 'completed' || leg.statusTimes[step]);
        return (
          <View key={index} style={styles.timeline}>
            <AppText variant="small" tone="muted">
              {label}
            </AppText>
            <Steps
              label={label}
              steps={steps}
              record={leg}
              pickupAt={pickupAt}
              onCorrect={mayCorrect && ((step) => setCorrected({ step, leg: index }))}
            />
          </View>
        );
      })}
      {legs.length > 0 && (
        <AppText variant="small" tone="muted">
          {ride.driverName ?? t('ride.unassigned')}
        </AppText>
      )}
      <Steps
        label={t('detail.timeline')}
        steps={stepsOf(ride)}
        record={ride}
        pickupAt={pickupAt}
        onCorrect={mayCorrect && ((step) => setCorrected({ step }))}
      />
      {mayCorrect && DRIVER_STEPS.includes(ride.status) && (
        <AppText variant="caption" tone="muted">
          {t('times.correctHint')}
        </AppText>
      )}
      {corrected && (
        <TimeDialog
          ride={ride}
          title={t(`ride.status.${corrected.step}`)}
          {...corrected}
          onClose={() => setCorrected(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: space.small },
});
