import { useTranslation } from 'react-i18next';
import { waitOf } from '../../rules/wait';
import { useNow } from '../services/clock.service';
import { useFormats } from '../services/language';
import AppText from './AppText';

/** Waiting time: running at the pickup, and the total afterwards. */
export default function WaitClock({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const wait = waitOf(ride, now);
  if (!wait) return null;
  if (wait.minutes === null) return <AppText tone="muted">{t('times.waitUnknown')}</AppText>;
  const isEarly = wait.running && now < Date.parse(ride.pickupAt);
  const isCounting = wait.running && !isEarly;
  const duration = formats.duration(wait.minutes);
  return (
    <AppText role="timer" tone={isCounting ? 'amber' : 'muted'} bold={isCounting}>
      {isEarly
        ? t('trips.waitStarts', { time: formats.timeBeside(ride.pickupAt, now) })
        : t(wait.running ? 'trips.waiting' : 'trips.waited', { duration })}
    </AppText>
  );
}
