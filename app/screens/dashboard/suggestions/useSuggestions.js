import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { outdatedAmong } from '../../../../rules/suggest/outdated';
import useAttempt from '../../../components/useAttempt';
import { usePlanningCalls } from '../../../services/planning.service';

const CAR_REASONS = ['car_in_use', 'car_off', 'seats', 'type'];

/** What a dispatcher's `choice` makes of a ride's proposal. Another driver brings their own car. */
function changed(proposal, ride, choice) {
  const { id: reservationId, version } = ride;
  if (choice.driverId === null) return { reservationId, version, reason: 'dropped' };
  const { driverId = proposal?.driverId ?? null, carId = ride.carId } = choice;
  return { reservationId, version, driverId, carId, isByHand: true };
}

/** The `choices` that still hold, and `notes` on the rides that have none, both by ride id. */
function useProposal(proposals, { rides, facts: { fleet } }, change) {
  const { t } = useTranslation();
  // As text, so that the schedule is redrawn only when a proposal is affected.
  const outdated = useMemo(
    () => proposals && JSON.stringify(outdatedAmong(proposals, rides, fleet)),
    [proposals, rides, fleet],
  );
  return useMemo(() => {
    if (!proposals) return null;
    const whyById = new Map(JSON.parse(outdated));
    const [choices, notes] = [new Map(), new Map()];
    for (const [id, { reason, isByHand, ...choice }] of proposals) {
      const why = whyById.get(id) ?? reason;
      if (!why) choices.set(id, choice);
      else if (why !== 'settled') notes.set(id, t(`planning.left.${why}`));
      if (!why && choice.carId)
        notes.set(id, t('planning.suggest.inCar', { car: fleet.cars.get(choice.carId)?.name }));
    }
    return {
      choices,
      notes,
      change,
      lacksCars: [...proposals].some(
        ([id, { reason }]) => CAR_REASONS.includes(reason) && !whyById.has(id),
      ),
      unassigned: new Set([...choices.keys(), ...notes.keys()]).size,
    };
  }, [proposals, outdated, fleet, change, t]);
}

/**
 * Suggested drivers for the board's day. They live only here until `accept`, and wait while another
 * day is looked at. `isOpen` says that there is something to show: a wait, an `error` or a `proposal`.
 */
export default function useSuggestions(date, indexed) {
  const calls = usePlanningCalls();
  const [byDate, setByDate] = useState({});
  const update = useCallback(
    (next) => setByDate((all) => ({ ...all, [date]: next(all[date]) })),
    [date],
  );
  const { proposals, error, assigned } = byDate[date] ?? {};

  const suggest = useCallback(async () => {
    const waiting = {};
    update(() => waiting);
    const answer = await calls.suggest(date).then(
      ({ suggestions, left }) => ({
        proposals: new Map([...suggestions, ...left].map((it) => [it.reservationId, it])),
      }),
      (failure) => ({ error: failure }),
    );
    update((held) => (held === waiting ? answer : held));
  }, [calls, date, update]);

  const change = useCallback(
    (ride, choice) =>
      update((held) => ({
        proposals: new Map(held.proposals).set(
          ride.id,
          changed(held.proposals.get(ride.id), ride, choice),
        ),
      })),
    [update],
  );
  const proposal = useProposal(proposals, indexed, change);

  const accept = useAttempt(() =>
    calls.assign([...proposal.choices.values()]).then(
      ({ reservations, refused }) =>
        update((held) => ({
          // The rides that were left keep their reasons.
          proposals: new Map([...(held?.proposals ?? [])].filter(([, { reason }]) => reason)),
          assigned: { count: reservations.length, refused },
        })),
      (failure) => update((held) => held && { ...held, error: failure }),
    ),
  );

  return {
    isOpen: Boolean(byDate[date]),
    proposal,
    error,
    assigned,
    suggest,
    accept,
    close: () => update(() => null),
  };
}
