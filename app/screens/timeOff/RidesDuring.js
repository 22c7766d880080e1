import { useTranslation } from 'react-i18next';
import { obstaclesTo } from '../../../rules/availability';
import { fleetOf } from '../../../rules/fleet';
import { planOf } from '../../../rules/plan';
import { dayOf } from '../../../rules/time';
import AppText from '../../components/AppText';
import { useCompany } from '../../services/account.service';
import { usePacedRides } from '../../services/board.service';
import { useCarsQuery } from '../../services/planning.service';
import { useRideLists } from '../../services/rides.service';

const MOST_NAMED = 12;

/** The rides that this time off would clash with. */
export default function RidesDuring({ timeOff }) {
  const { t } = useTranslation();
  const { timezone } = useCompany();
  const { memberId, carId, from, to } = timeOff;
  const days = { from: dayOf(from, timezone), to: dayOf(to, timezone), overlapping: true };
  useRideLists([{ open: true, ...(memberId ? { driverId: memberId } : days) }]);
  const plan = planOf([], fleetOf({ cars: useCarsQuery().data, timeOff: [timeOff] }));
  const numbers = [...usePacedRides().values()]
    .filter((ride) => (memberId ? ride.driverId === memberId : ride.usedCarId === carId))
    .filter((ride) =>
      obstaclesTo(ride, { driverId: memberId, carId }, plan).some((it) => it.timeOff),
    )
    .map(({ number }) => `#${number}`)
    .sort();
  if (numbers.length === 0) return null;
  const named = numbers.length > MOST_NAMED ? [...numbers.slice(0, MOST_NAMED), '…'] : numbers;
  return (
    <AppText role="status" variant="small" tone="amber">
      {t('planning.timeOff.rides', { count: numbers.length, numbers: named.join(', ') })}
    </AppText>
  );
}
