import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { isClash, obstaclesTo } from '../../../../rules/availability';
import { formAt } from '../../../../rules/ride/series';
import { spanOf } from '../../../../rules/span';
import { dayOf } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';
import { useRideLists } from '../../../services/rides.service';
import BusyCheck from '../picker/BusyCheck';

const MOST_LISTED = 4;

/** The later `days` of a series on which its driver can't take `ride`, which is the first day's. */
export default function LaterClashes({ ride, driverId, days, plan }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useCompany();
  const daysKey = days.join();
  const rides = useMemo(
    () => daysKey.split(',').map((day) => ({ ...formAt({ day }, ride, timezone), day })),
    [daysKey, ride, timezone],
  );
  const to = dayOf(spanOf(rides.at(-1)).end, timezone);
  const check = useRideLists([{ driverId, from: days[0], to, overlapping: true }]);
  if (!check.isLoaded) return <BusyCheck check={check} />;

  // After a save that got no answer, the series' own rides may be there already.
  const counts = (obstacle) =>
    isClash(obstacle) && !obstacle.car && obstacle.ride?.seriesId !== ride.id;
  const clashing = rides.filter((later) => obstaclesTo(later, { driverId }, plan).some(counts));
  if (clashing.length === 0) return null;
  const listed = clashing.slice(0, MOST_LISTED).map(({ day }) => formats.day(day));
  return (
    <AppText role="status" variant="small" tone="amber" bold>
      {t('series.laterClashes', {
        count: clashing.length,
        days: line(...listed, clashing.length > MOST_LISTED && '…'),
      })}
    </AppText>
  );
}
