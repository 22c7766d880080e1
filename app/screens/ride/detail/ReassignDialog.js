import { useMemo } from 'react';
import SaveOutcome from '../../../components/form/SaveOutcome';
import DriverPicker from '../picker/DriverPicker';
import { StartOverWarning } from '../StartOver';
import useAssignment from '../useAssignment';

/** The picker for one ride, which saves each choice at once. */
export default function ReassignDialog({ ride, onClose }) {
  const form = useAssignment(ride, onClose);
  const rides = useMemo(() => [ride], [ride]);
  return (
    form.question ?? (
      <DriverPicker
        rides={rides}
        disabled={form.isSubmitting || form.mustWait}
        notice={
          <>
            <StartOverWarning ride={ride} />
            <SaveOutcome form={form} />
          </>
        }
        onChoose={(choice) => form.submitWith('choice', choice)}
        onClose={onClose}
      />
    )
  );
}
