import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import * as v from 'valibot';
import { daysFrom, FILTERS, SPAN_DAYS } from '../../../../rules/board';
import * as field from '../../../../rules/input/fields';
import { LIMITS } from '../../../../rules/limits';
import { addDays } from '../../../../rules/time';
import { useToday } from '../../../services/clock.service';
import { stepTo } from '../../navigation/steps';

export const LAYOUTS = ['list', 'schedule'];
export const LANE_KINDS = ['driver', 'car'];

// Anyone can type a link, so a param that makes no sense is left out.
const linkParams = v.object({
  date: v.fallback(field.day, ''),
  span: v.fallback(v.picklist(Object.keys(SPAN_DAYS)), 'day'),
  filter: v.fallback(v.picklist(FILTERS), 'all'),
  driver: v.fallback(field.id, ''),
  q: v.fallback(field.text(LIMITS.query), ''),
  ride: v.fallback(field.id, ''),
  view: v.fallback(v.picklist(LAYOUTS), 'list'),
  lanes: v.fallback(v.picklist(LANE_KINDS), 'driver'),
  zoom: v.fallback(v.picklist(['hours', 'day']), 'hours'),
});

/**
 * What the board shows, which lives in its route's params and so in the URL. `show(params)` is a
 * step that Back undoes, and `amend(params)` corrects the present step. Today is kept as no date
 * at all, so that it moves on at midnight.
 */
export default function useBoardView(params = {}) {
  const navigation = useNavigation();
  const today = useToday();
  const { date, filter, driver, q, ride, view, lanes, zoom, ...link } = v.parse(linkParams, params);
  const span = view === 'schedule' ? 'day' : link.span;
  const days = useMemo(() => daysFrom(date || today, SPAN_DAYS[span]), [date, today, span]);

  return useMemo(() => {
    const defaults = { ...v.getFallbacks(linkParams), date: today };
    const current = { date: days[0], span, filter, driver, q, ride, view, lanes, zoom };
    const withoutDefaults = (changes) =>
      Object.fromEntries(
        Object.entries(changes).map(([name, value]) => [
          name,
          value === defaults[name] ? undefined : value,
        ]),
      );
    const amend = (changes) => navigation.setParams(withoutDefaults(changes));

    function show(changes) {
      const isSame = Object.entries(changes).every(([name, value]) => value === current[name]);
      if (isSame) amend(changes);
      else navigation.dispatch(stepTo(withoutDefaults(changes)));
    }

    // A search covers every date and ignores the filters, so choosing one of those ends it.
    const browse = (changes) => show({ ...changes, q: '' });
    return {
      today,
      days,
      span,
      filter,
      driverId: driver,
      query: q,
      rideId: ride,
      layout: view,
      lanes,
      zoom,
      show,
      browse,
      turnPage: (direction) => browse({ date: addDays(days[0], direction * days.length) }),
      search: (text) => (q ? amend : show)({ q: text }),
      select: (id) => (ride ? amend : show)({ ride: id }),
    };
  }, [navigation, today, days, span, filter, driver, q, ride, view, lanes, zoom]);
}
