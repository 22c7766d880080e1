import { useRideCalls } from '../../services/rides.service';
import HandoverDialog, { needsHandover } from './HandoverDialog';
import useRideForm from './useRideForm';

/** A form that gives `ride` to its `driverId`. */
export default function useAssignment(ride, onSaved) {
  const { edit } = useRideCalls();
  return useRideForm(ride, {
    confirm: async (choice, { stored, ask }) =>
      needsHandover(stored, choice.driverId)
        ? { ...choice, handoverAddress: await ask(HandoverDialog) }
        : choice,
    onSubmit: (choice, { stored }) => edit(stored, choice).then(onSaved),
  });
}
