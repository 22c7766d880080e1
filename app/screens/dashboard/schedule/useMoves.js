import { dequal } from 'dequal/lite';
import { useMemo, useState } from 'react';
import { isUnderWay } from '../../../../rules/status';
import useQuestions from '../../../components/form/useQuestions';
import { usePlanningCalls } from '../../../services/planning.service';
import { useRideCalls } from '../../../services/rides.service';
import { confirmDriverChange } from '../../ride/driverChange';
import { confirmCar, confirmDriver } from '../../ride/picker/ClashQuestion';

/** After a lost answer: the live ride, if its next change was this very move. */
function savedAfterAll(rides, { id, version }, choice) {
  const live = rides.get(id);
  const isAsChosen = ([name, value]) => dequal(live[name], value);
  return live?.version === version + 1 && Object.entries(choice).every(isAsChosen) && live;
}

/**
 * Saves moves between lanes, or hands those of a `proposal`'s rides to its `change`. `choices` says
 * where rides are drawn meanwhile, and `outcome` is the last move's `{ride, error, undo, isUndone}`.
 */
export default function useMoves(rides, proposal) {
  const { ask, question } = useQuestions();
  const { assign } = usePlanningCalls();
  const { edit } = useRideCalls();
  const [saving, setSaving] = useState([]);
  const [last, setLast] = useState(null);

  async function send(ride, choice) {
    if (choice.handoverAddress) return edit(ride, choice);
    const assignment = { reservationId: ride.id, version: ride.version, ...choice };
    const { reservations, refused } = await assign([assignment]);
    if (refused.length > 0) throw refused[0];
    return reservations[0];
  }

  async function save(ride, choice, isUndone) {
    const entry = [ride.id, choice];
    setSaving((others) => [...others, entry]);
    const answer = await send(ride, choice).then(
      (saved) => ({ saved }),
      (error) => ({ error }),
    );
    setLast({ ride, choice, isUndone, ...answer });
    setSaving((all) => all.filter((other) => other !== entry));
  }

  function outcomeOf({ ride, choice, isUndone, error, ...answer }) {
    const saved = error?.code === 'unreachable' ? savedAfterAll(rides, ride, choice) : answer.saved;
    if (!saved) return { ride, error };
    const { driverId, carId } = ride;
    // A trip that was under way has started again, and moving it back wouldn't restore its steps.
    const isFinal = isUndone || (isUnderWay(ride) && saved.driverId !== driverId);
    return {
      ride: saved,
      isUndone,
      undo: isFinal ? null : () => save(saved, { driverId, carId }, true),
    };
  }

  async function confirm(ride, { driverId, carId }, plan) {
    if (driverId === undefined) return confirmCar(ask, ride, carId, plan);
    const choice = await confirmDriver(ask, [ride], driverId, plan);
    return { ...choice, ...(await confirmDriverChange(ask, ride, driverId)) };
  }

  async function move(ride, wanted, plan) {
    const choice = await confirm(ride, wanted, plan).catch((reason) => {
      if (!reason.isDeclined) throw reason;
    });
    if (!choice) return;
    if (proposal && !ride.driverId) proposal.change(ride, choice);
    else await save(ride, choice);
  }

  const proposed = proposal?.choices;
  // A big board takes in changes a moment after the store does.
  const undrawn = last?.saved && rides.get(last.ride.id)?.seq < last.saved.seq && last.saved;
  const choices = useMemo(
    () => new Map([...(proposed ?? []), ...(undrawn ? [[undrawn.id, undrawn]] : []), ...saving]),
    [proposed, undrawn, saving],
  );
  const isSaving = saving.length > 0;
  return { move, choices, isSaving, outcome: last && !isSaving ? outcomeOf(last) : null, question };
}
