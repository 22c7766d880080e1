import { editsSince } from '../../../rules/ride/edits';
import useForm from '../../components/form/useForm';
import { useMember } from '../../services/account.service';
import { useLatest } from '../../services/latest';
import { useRideCalls } from '../../services/rides.service';

const newer = (ride, other) => (other?.seq > (ride?.seq ?? 0) ? other : ride);

/**
 * `useForm` for anything that changes the live `ride`, or books one. `onSubmit` must send its
 * `stored`, the ride as the user last saw it. Any other change to the ride stops the save once.
 * `valuesOf(ride, before)` gives those of the form's values that follow the ride.
 */
export default function useRideForm(ride, { valuesOf, ...options }) {
  const member = useMember();
  const calls = useRideCalls();
  const fetchLatest = useLatest();

  async function load({ id, stored, values: before, unanswered, isInDoubt }) {
    const latest = isInDoubt ? await calls.find(stored?.id ?? id) : newer(ride, stored);
    const values = await valuesOf?.(latest, before);
    if (!latest || latest.version === stored?.version) return { stored: latest, values };

    const { history } = await fetchLatest(`/reservations/${latest.id}/history`);
    const own = { memberId: member.id, tries: unanswered.length };
    return { stored: latest, values, ...editsSince(stored, latest, history, own) };
  }

  return useForm({
    initialValues: {},
    read: (value) => ({ value }),
    stored: ride,
    load,
    ...options,
  });
}
