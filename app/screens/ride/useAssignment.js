import { useRideCalls } from '../../services/rides.service';
import { confirmDriverChange } from './driverChange';
import useRideForm from './useRideForm';

/** A form that gives `ride` its `choice`, which is `{driverId, carId?}`. */
export default function useAssignment(ride, onSaved) {
  const { edit } = useRideCalls();
  return useRideForm(ride, {
    confirm: async ({ choice }, { stored, ask }) => ({
      ...choice,
      ...(await confirmDriverChange(ask, stored, choice.driverId, { isWarned: true })),
    }),
    onSubmit: (choice, { stored }) => edit(stored, choice).then(onSaved),
  });
}
