import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { bestFitFirst, fitOf } from '../../../../rules/fit';
import { useDrivers } from '../../../services/team.service';
import FitHint from './FitHint';
import { MOST_HINTED } from './HintLimit';
import usePlan from './usePlan';

/** Each driver's place, settled once for each `key`, so that no name moves from under a finger. */
function useSettledPlaces(fits, key) {
  const [settled, setSettled] = useState({ key: null, places: null });
  if (key !== null && key !== settled.key) {
    const places = new Map(
      [...fits].sort(bestFitFirst).map(({ driverId }, place) => [driverId, place]),
    );
    setSettled({ key, places });
  }
  return settled.places;
}

/**
 * Nobody, and then each driver with their `fit` for `rides`, the best first. The order is worked out
 * again only when `orderKey` changes; `isOrdered` says that it has been once. A caller with many
 * rides shows `HintLimit`, and checks the chosen driver for all of them.
 */
export default function useDriverOptions(rides, { orderKey = '', choices } = {}) {
  const { t } = useTranslation();
  const drivers = useDrivers();
  const { plan, check } = usePlan(rides, choices);
  const fits = useMemo(
    () => (drivers ?? []).map(({ id }) => fitOf(rides.slice(0, MOST_HINTED), id, plan)),
    [drivers, rides, plan],
  );
  const places = useSettledPlaces(fits, check.isReady || check.error ? orderKey : null);

  const options = useMemo(() => {
    const noCar = plan.carsToLend.length > 0 && t('planning.picker.noCar');
    const placeOf = ({ value }) => places?.get(value) ?? fits.length;
    const listed = fits.map((fit, index) => ({
      value: fit.driverId,
      label: drivers[index].displayName,
      aside: fit.car ? line(fit.car.name, fit.car.vehicleType) : noCar,
      // An element, so that only the few drivers in sight have their times put into words.
      hint: (fit.obstacles[0] ?? fit.before ?? fit.after) && <FitHint fit={fit} rides={rides} />,
      obstacles: fit.obstacles,
    }));
    return [
      { value: '', label: t('ride.unassigned'), obstacles: [] },
      ...listed.sort((a, b) => placeOf(a) - placeOf(b)),
    ];
  }, [drivers, fits, places, plan, rides, t]);

  return { options, isOrdered: places !== null, plan, check };
}
