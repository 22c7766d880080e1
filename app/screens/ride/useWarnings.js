import { useTranslation } from 'react-i18next';
import { flagsOf } from '../../../rules/attention';
import { spanOf } from '../../../rules/overlap';
import { MINUTE } from '../../../rules/time';
import { useNow } from '../../services/clock.service';
import { useFormats } from '../../services/language';

/** Why a ride needs attention, in words. `clash` is the number of a ride that it overlaps. */
export default function useWarnings(ride, facts, clash) {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const now = useNow();
  const flags = flagsOf(ride, { ...facts, now }, Boolean(clash));
  if (flags.length === 0) return [];

  const { start, end } = spanOf(ride);
  const minutesAhead = Math.ceil((start - now) / MINUTE);
  const timing = ['late', 'due', 'ahead'][Math.sign(minutesAhead) + 1];
  const values = {
    clash,
    timing: t(`board.timing.${timing}`, { duration: duration(Math.abs(minutesAhead)) }),
    overrun: now > end && duration(Math.floor((now - end) / MINUTE)),
    report: ride.report && t(`ride.report.${ride.report.kind}`),
  };
  return flags.map((flag) => t(`board.flag.${flag}`, values));
}
