import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';
import { doubtsAbout } from '../../../../rules/ride/doubts';
import { fieldsThatFollow } from '../../../../rules/ride/series';
import { dayOf } from '../../../../rules/time';
import { useCompany } from '../../../services/account.service';
import { clock } from '../../../services/client';
import { useRideCalls } from '../../../services/rides.service';
import { useFormPrice } from '../../office/rates/formPrice';
import { confirmDriverChange } from '../driverChange';
import useRideForm from '../useRideForm';
import useBilledQuestion from './customer/useBilledQuestion';
import { useDraft, useKeepDraft } from './drafts';
import PickupQuestion from './PickupQuestion';
import readForm from './readForm';
import ScopeQuestion from './ScopeQuestion';
import { ONE_RIDE } from './seriesValues';
import useValueWords from './useValueWords';
import { valuesOf } from './values';

/** Those of `edits` that change a ride of a series. */
const seriesEdits = (edits) =>
  edits.filter(({ stored, changes }) => stored?.seriesId && !dequal(changes, {}));

/** Edits `ride`, or without one books a ride, which may be the way back from `outward`. */
export default function useReservationForm({ ride, outward, initialValues }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { timezone } = company;
  const calls = useRideCalls();
  const askIfBilled = useBilledQuestion();
  const price = useFormPrice();

  async function confirm(fields, { stored, changes, earlierEdits, ask }) {
    const { pickupAt } = fields;
    const answers = {};
    const doubts = doubtsAbout(pickupAt, { now: clock.now(), timezone, outward });
    if (doubts.length > 0 && pickupAt !== stored?.pickupAt)
      answers.pickupAt = await ask(PickupQuestion, { pickupAt, doubts, outward });
    if (stored) Object.assign(answers, await confirmDriverChange(ask, stored, fields.driverId));
    if (ride && seriesEdits([...earlierEdits, { stored, changes }]).length > 0)
      answers.following = await ask(ScopeQuestion);
    await askIfBilled(fields, { stored, ask });
    return { ...fields, ...answers };
  }

  function edit(fields, { stored, changes, earlierEdits }) {
    // A try that got no answer may have reached this ride, and only some of those that follow.
    const unfinished = fields.following ? seriesEdits(earlierEdits) : [];
    const sent = Object.assign({}, ...unfinished.map((it) => it.changes), changes);
    if (dequal(sent, {})) return stored;
    const changedEarlier = unfinished.flatMap((it) =>
      fieldsThatFollow(it.stored, { ...it.stored, ...it.changes }, timezone),
    );
    return calls.edit(stored, {
      ...fields,
      // A price that wasn't touched stays as it is, on the rides that follow too.
      price: sent.price && fields.price,
      changedEarlier: [...new Set(changedEarlier)],
    });
  }

  const ridesMadeBy = ({ repeat, cars, pickupAt }) => [
    repeat,
    cars,
    (repeat || cars > 1) && dayOf(pickupAt, timezone),
  ];

  /** With `stored`, an earlier try arrived: what it left unbooked is booked, and then corrected. */
  async function book(fields, context) {
    const { id, stored, earlier } = context;
    if (stored && !dequal(ridesMadeBy(earlier.at(-1)), ridesMadeBy(fields)))
      throw new Error(t('series.notApplied', { number: stored.number }));
    const first = await calls.create({ ...fields, id });
    return stored ? edit({ ...fields, following: true }, context) : first;
  }

  const form = useRideForm(ride, {
    ...useValueWords(),
    ...useDraft(),
    initialValues: { ...(!ride && ONE_RIDE), ...initialValues },
    valuesOf: async (latest, before) => ({
      ...(latest ? valuesOf(latest, company) : { timezone }),
      ...(await price.valuesOf(latest, before)),
    }),
    read: (values, stored) => readForm(values, stored, price.read),
    confirm,
    onSubmit: ride ? edit : book,
  });
  useKeepDraft(form);
  return form;
}
