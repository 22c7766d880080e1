import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { spanOf } from '../../../../rules/span';
import { isUnderWay } from '../../../../rules/status';
import { useFormats } from '../../../services/language';
import usePeriodText from './usePeriodText';

const valuesOf = ({ ride, car }) => ({
  number: ride?.number,
  car: car?.name,
  seats: car?.seats,
  type: car?.vehicleType,
});

/** A clash in the few words that fit a flag. */
export const clashText = (clash, t) => t(`planning.clash.${clash.reason}`, valuesOf(clash));

/** `textOf(obstacle, ride)`: an obstacle to that ride, in full. */
export default function useObstacleText() {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const periodText = usePeriodText();

  return (obstacle, { pickupAt }) => {
    const { reason, ride, timeOff, car, minutes } = obstacle;
    const span = timeOff ?? (ride && spanOf(ride));
    const side = ride?.pickupAt < pickupAt ? 'before' : 'after';
    const text = t(`planning.obstacle.${reason}`, {
      ...valuesOf(obstacle),
      context: car?.active === false ? 'retired' : side,
      period: span && periodText(span, pickupAt),
      duration: minutes >= 0 && duration(minutes),
    });
    return line(text, ride && isUnderWay(ride) && t(`ride.status.${ride.status}`));
  };
}
