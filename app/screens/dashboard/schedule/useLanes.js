import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { carFor } from '../../../../rules/fleet';
import { lanesOf, UNASSIGNED } from '../../../../rules/schedule';
import { useFleet } from '../../../services/planning.service';
import { useDrivers } from '../../../services/team.service';

/** The `name`, `about` and time off's `owner` for each driver or car that can be given rides, by id. */
function useOwners(kind, fleet) {
  const { t } = useTranslation();
  const drivers = useDrivers();
  return useMemo(() => {
    const ofDriver = ({ id, displayName }) => {
      const car = fleet.usualCars.get(id);
      return [
        id,
        {
          owner: { memberId: id },
          name: displayName,
          about: car && line(car.name, car.vehicleType),
        },
      ];
    };
    const ofCar = ({ id, name, vehicleType, seats }) => [
      id,
      {
        owner: { carId: id },
        name,
        about: line(vehicleType, t('planning.picker.seats', { count: seats })),
      },
    ];
    const cars = [...fleet.cars.values()].filter(({ active }) => active);
    return new Map([
      [UNASSIGNED, { name: t(kind === 'car' ? 'schedule.noCar' : 'ride.unassigned') }],
      ...(kind === 'car' ? cars.map(ofCar) : (drivers ?? []).map(ofDriver)),
    ]);
  }, [kind, drivers, fleet, t]);
}

/**
 * The lanes of a board's `day`, Unassigned first, with each ride where its entry in `choices` would put
 * it. Every ride keeps its place, so that nobody looks free for a filter, but only some are `isListed`.
 */
export default function useLanes({ indexed, listed }, view, day, choices) {
  const { lanes: kind, filter, query, driverId } = view;
  const fleet = useFleet();
  const owners = useOwners(kind, fleet);

  return useMemo(() => {
    const matches = (filter !== 'all' || query || driverId) && new Set(listed);
    const entries = indexed.entries.filter(
      ({ ride, status }) => status !== 'cancelled' || (matches && matches.has(ride)),
    );

    function laneOf(ride) {
      const chosen = choices.has(ride.id) && { ...ride, ...choices.get(ride.id) };
      if (kind === 'driver') return (chosen || ride).driverId;
      return chosen ? carFor(chosen, fleet)?.id : ride.usedCarId;
    }

    const lanes = lanesOf(entries, {
      laneIds: owners.keys(),
      laneOf,
      isListed: (ride) => !matches || matches.has(ride),
      day,
      now: indexed.facts.now,
    });
    for (const lane of lanes) {
      const owner = owners.get(lane.id) ?? {
        name: fleet.cars.get(lane.id)?.name ?? lane.blocks[0].ride.driverName,
        isClosed: true,
      };
      Object.assign(lane, owner, { timeOff: fleet.timeOff.get(lane.id) });
    }

    const [unassigned, ...others] = lanes;
    if (driverId && !query && kind === 'driver')
      return [unassigned, ...others.filter(({ id }) => id === driverId)];
    if (!matches) return lanes;
    const hasMatch = ({ blocks }) => blocks.some(({ isListed }) => isListed);
    return [unassigned, ...others.filter(hasMatch), ...others.filter((lane) => !hasMatch(lane))];
  }, [indexed, listed, kind, filter, query, driverId, day, choices, fleet, owners]);
}

export const listedRidesOf = (lanes) =>
  lanes.flatMap(({ blocks }) => blocks.filter(({ isListed }) => isListed).map(({ ride }) => ride));

/** The `lane` and `block` of a ride, if it is drawn. */
export function findBlock(lanes, id) {
  for (const lane of lanes) {
    const block = lane.blocks.find(({ ride }) => ride.id === id);
    if (block) return { lane, block };
  }
  return null;
}
