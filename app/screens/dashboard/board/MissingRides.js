import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { spanOfDays } from '../../../../rules/board';
import Banner from '../../../components/Banner';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';
import { dayQuery } from '../../../services/sync/standingLists';
import { listKeyOf } from '../../../store/lists';
import { selectSavedLists } from '../../../store/savedLists';

/** For days that couldn't be loaded: what the device's saved rides lack of them, if anything. */
export default function MissingRides({ days }) {
  const { t } = useTranslation();
  const { timeBeside } = useFormats();
  const { keys, from, until } = useSelector(selectSavedLists);
  const { start, end } = spanOfDays(days, useCompany().timezone);
  const wereLoaded = days.every((day) => keys.includes(listKeyOf(dayQuery(day))));
  if (wereLoaded && from < start && until >= end) return null;

  const saved = {
    from: timeBeside(Math.max(from, start), start),
    until: timeBeside(Math.min(until, end - 1), start),
  };
  const isPartKnown = wereLoaded && from < end && until > start;
  return (
    <Banner
      icon="alert-outline"
      title={t(isPartKnown ? 'board.missing.outside' : 'board.missing.unknown', saved)}
    />
  );
}
