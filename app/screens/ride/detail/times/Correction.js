import { useTranslation } from 'react-i18next';
import { fromTo } from '../../../../../locales/formats';
import AppText from '../../../../components/AppText';
import { useFormats } from '../../../../services/language';

/** A corrected time of a step or a stop, as History shows it. */
export default function Correction({ step, stop, from, to }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const side = (at, other) => (at ? formats.timeBeside(at, other ?? at) : t('ride.none'));
  const what = step ? t(`ride.status.${step}`) : t('common.stop', { number: stop.index + 1 });
  return <AppText variant="small">{`${what}: ${fromTo(side(from, to), side(to, from))}`}</AppText>;
}
