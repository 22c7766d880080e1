import { useTranslation } from 'react-i18next';
import { line } from '../../../locales/formats';
import { spanOf } from '../../../rules/overlap';
import { isUnderWay } from '../../../rules/status';
import { useFormats } from '../../services/language';

/** Bare text for the ride that keeps a driver busy, with dates where they aren't that of `beside`. */
export default function BusyWith({ ride, beside }) {
  const { t } = useTranslation();
  const { timeBeside } = useFormats();
  const { start, end } = spanOf(ride);
  return line(
    t('board.picker.busy', {
      from: timeBeside(start, beside),
      until: timeBeside(end, beside),
      number: ride.number,
    }),
    isUnderWay(ride) && t(`ride.status.${ride.status}`),
  );
}
