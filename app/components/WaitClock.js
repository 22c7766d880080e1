import { useTranslation } from 'react-i18next';
import { waitOf } from '../../rules/wait';
import { useNow } from '../services/clock.service';
import { useFormats } from '../services/language';
import AppText from './AppText';

/** Waiting time: running at the pickup, and the total afterwards. */
export default function WaitClock({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const wait = waitOf(ride, useNow());
  if (!wait) return null;
  return (
    <AppText role="timer" tone={wait.running ? 'amber' : 'muted'} bold={wait.running}>
      {t(wait.running ? 'trips.waiting' : 'trips.waited', {
        duration: formats.duration(wait.minutes),
      })}
    </AppText>
  );
}
