import { useTranslation } from 'react-i18next';
import { reportName } from '../../../locales/reportText';
import { flagsOf } from '../../../rules/attention';
import { untoldOf } from '../../../rules/ride/formerDrivers';
import { spanOf } from '../../../rules/span';
import { lateFlagOf } from '../../../rules/status';
import { MINUTE } from '../../../rules/time';
import { useNow } from '../../services/clock.service';
import { useFormats } from '../../services/language';
import { clashText } from './picker/useObstacleText';

/** Why a ride needs attention, in words. `clashes` are those of `clashesOf`. */
export function warningsOf(ride, facts, { t, formats: { duration } }, clashes = [], leftOut = []) {
  const { now } = facts;
  const flags = flagsOf(ride, facts, clashes.length > 0).filter((flag) => !leftOut.includes(flag));
  if (flags.length === 0) return [];

  const { start, end } = spanOf(ride);
  const minutesAhead = Math.ceil((start - now) / MINUTE);
  const timing = ['late', 'due', 'ahead'][Math.sign(minutesAhead) + 1];
  const values = {
    timing: t(`board.timing.${timing}`, { duration: duration(Math.abs(minutesAhead)) }),
    overrun: now > end && duration(Math.floor((now - end) / MINUTE)),
    report: ride.reports.map((report) => reportName(report, t, { duration })).join(', '),
    lateFrom: lateFlagOf(ride)?.byName,
    untold: untoldOf(ride)[0]?.name,
  };
  return flags.flatMap((flag) =>
    flag === 'clash'
      ? clashes.map((clash) => clashText(clash, t))
      : t(`board.flag.${flag}`, values),
  );
}

export default function useWarnings(ride, facts, clashes, leftOut) {
  const { t } = useTranslation();
  return warningsOf(
    ride,
    { ...facts, now: useNow() },
    { t, formats: useFormats() },
    clashes,
    leftOut,
  );
}
