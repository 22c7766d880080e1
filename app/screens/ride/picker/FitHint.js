import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { isClash } from '../../../../rules/availability';
import { shortPlaceOf } from '../../../../rules/places';
import { spanOf } from '../../../../rules/span';
import { shorten } from '../../../../rules/text';
import AppText from '../../../components/AppText';
import { useFormats } from '../../../services/language';
import useObstacleText from './useObstacleText';

const PLACE_LENGTH = 16;

function placeOf(address) {
  const street = shortPlaceOf(address);
  const short = shorten(street, PLACE_LENGTH);
  return short === street ? street : `${short.trimEnd()}…`;
}

/** Why a driver doesn't suit the rides, or else their own rides before and after. */
export default function FitHint({ fit: { obstacles, before, after }, rides }) {
  const { t } = useTranslation();
  const { time } = useFormats();
  const textOf = useObstacleText();
  const [first, ...others] = obstacles;

  if (first) {
    const whose = rides.length > 1 ? `#${first.to.number}: ` : '';
    const more = others.length > 0 && t('planning.picker.more', { count: others.length });
    return (
      <AppText variant="small" tone={isClash(first) ? 'danger' : 'amber'}>
        {line(whose + textOf(first, first.to), more)}
      </AppText>
    );
  }
  const neighbours = [
    before &&
      t('planning.picker.before', {
        time: time(spanOf(before).end),
        place: placeOf(before.dropoff ?? before.pickup),
      }),
    after &&
      t('planning.picker.after', { time: time(after.pickupAt), place: placeOf(after.pickup) }),
  ];
  return (
    <AppText variant="small" tone="muted">
      {neighbours.filter(Boolean).join('\n')}
    </AppText>
  );
}
