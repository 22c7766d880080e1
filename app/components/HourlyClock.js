import { useTranslation } from 'react-i18next';
import { hourlyTimeOf } from '../../rules/hourly';
import { useNow } from '../services/clock.service';
import { useFormats } from '../services/language';
import AppText from './AppText';

const TONES = { left: 'text', over: 'amber', total: 'muted' };

/** An hourly hire's time used and left. Nothing for another ride. */
export default function HourlyClock({ ride }) {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const time = hourlyTimeOf(ride, useNow());
  if (!time) return null;
  const runningState = time.leftMin < 0 ? 'over' : 'left';
  const state = time.running ? runningState : 'total';
  return (
    <AppText role="timer" tone={TONES[state]} bold={time.running}>
      {t(`times.hourly.${state}`, {
        used: duration(time.usedMin),
        rest: duration(Math.abs(time.leftMin)),
        booked: duration(ride.durationMin),
      })}
    </AppText>
  );
}
