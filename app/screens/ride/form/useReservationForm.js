import { dequal } from 'dequal/lite';
import { doubtsAbout } from '../../../../rules/ride/doubts';
import { useCompany } from '../../../services/account.service';
import { useRideCalls } from '../../../services/rides.service';
import { confirmDriverChange } from '../driverChange';
import useRideForm from '../useRideForm';
import { useDraft, useKeepDraft } from './drafts';
import PickupQuestion from './PickupQuestion';
import useValueWords from './useValueWords';
import { readValues, valuesOf } from './values';

/** Edits `ride`, or without one books a ride, which may be the way back from `outward`. */
export default function useReservationForm({ ride, outward, initialValues }) {
  const company = useCompany();
  const { timezone } = company;
  const calls = useRideCalls();

  async function confirm(fields, { stored, ask }) {
    const { pickupAt } = fields;
    const answers = {};
    const doubts = doubtsAbout(pickupAt, { now: Date.now(), timezone, outward });
    if (doubts.length > 0 && pickupAt !== stored?.pickupAt)
      answers.pickupAt = await ask(PickupQuestion, { pickupAt, doubts, outward });
    if (stored) Object.assign(answers, await confirmDriverChange(ask, stored, fields.driverId));
    return { ...fields, ...answers };
  }

  const form = useRideForm(ride, {
    ...useValueWords(),
    ...useDraft(),
    initialValues,
    valuesOf: (latest) => (latest ? valuesOf(latest, company) : { timezone }),
    read: readValues,
    confirm,
    onSubmit(fields, { id, stored, changes }) {
      if (!stored) return calls.create({ ...fields, id });
      return dequal(changes, {}) ? stored : calls.edit(stored, fields);
    },
  });
  useKeepDraft(form);
  return form;
}
