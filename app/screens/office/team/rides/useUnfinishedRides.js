import { shallowEqual, useSelector } from 'react-redux';
import { isFinished } from '../../../../../rules/status';
import { byPickup } from '../../../../../rules/trips';
import { useRideLists } from '../../../../services/rides.service';
import { selectRides } from '../../../../store/shownRides';

export default function useUnfinishedRides(driverId) {
  const { isLoaded, error } = useRideLists([{ driverId, open: true }]);
  const rides = useSelector(
    (state) =>
      [...selectRides(state).values()]
        .filter((ride) => ride.driverId === driverId && !isFinished(ride))
        .sort(byPickup),
    shallowEqual,
  );
  return { rides, isLoaded, error };
}
