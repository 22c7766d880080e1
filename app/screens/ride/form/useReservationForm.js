import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { FORM_FIELDS } from '../../../../rules/ride/fields';
import useForm from '../../../components/form/useForm';
import { useCompany } from '../../../services/account.service';
import { newId } from '../../../device/ids';
import { useRideCalls } from '../../../services/rides.service';
import { needsHandover } from '../HandoverDialog';
import { mergeValues, readValues, valuesOf } from './values';

/**
 * The form and its saving. `base` is the copy of the ride that the fields started from, `clashes`
 * names the fields that someone else also changed, and `saved` is the ride once it is stored.
 */
export default function useReservationForm(ride, initialValues) {
  const company = useCompany();
  const calls = useRideCalls();
  const [id] = useState(newId);
  const [base, setBase] = useState(ride);
  const [clashes, setClashes] = useState([]);
  const [handover, setHandover] = useState(null);
  const [saved, setSaved] = useState(null);

  const form = useForm({
    initialValues,
    read: (values) => readValues(values, company, base),
    onSubmit(fields) {
      const mustAsk =
        base && needsHandover(base, fields.driverId) && dequal(fields.pickup, base.pickup);
      return mustAsk ? setHandover(fields) : save(fields);
    },
  });

  async function create(fields) {
    const created = await calls.create({ ...fields, id });
    // If an earlier Save got through unanswered, this is that ride, without what was typed since.
    const isAsTyped = FORM_FIELDS.every((name) => dequal(created[name], fields[name]));
    return isAsTyped ? created : calls.edit({ id, version: 1 }, fields);
  }

  async function reload() {
    const latest = await calls.reload(base ?? { id });
    const theirs = valuesOf(latest, company);
    const merged = mergeValues({ base: form.formik.initialValues, mine: form.values, theirs });
    form.formik.resetForm({ values: theirs });
    form.formik.setValues(merged.values);
    setBase(latest);
    setClashes(merged.clashes);
  }

  async function save(fields) {
    try {
      setSaved(await (base ? calls.edit(base, fields) : create(fields)));
    } catch (error) {
      if (error.code === 'stale_version') await reload();
      throw error;
    }
  }

  return {
    form,
    base,
    clashes,
    saved,
    handover: handover && {
      onConfirm: (pickup) => save({ ...handover, pickup }),
      onClose: () => setHandover(null),
    },
  };
}
