import { useMemo, useState } from 'react';
import { obstaclesTo } from '../../../../rules/availability';
import { planOf, withChoices } from '../../../../rules/plan';
import { isFinished } from '../../../../rules/status';
import { useFleet } from '../../../services/planning.service';
import { findBlock } from './useLanes';

/** Who has what, once the moves that are being saved or proposed are counted. */
const planWith = (choices, { rides, facts }, fleet) =>
  planOf(withChoices(rides, choices, fleet), fleet, facts.now);

/**
 * The ride that was `picked` up `by` 'drag', 'keys' or 'tap', to be dropped in another lane. It is the
 * ride as it was drawn, so the server refuses the move if someone else has changed it since.
 */
export default function usePickedRide({ lanes, kind, board: { indexed, loading }, moves }) {
  const fleet = useFleet();
  const [picked, setPicked] = useState(null);
  const [aimedId, setAimedId] = useState();
  const { choices, move } = moves;
  const plan = useMemo(
    () => picked && planWith(choices, indexed, fleet),
    [picked, choices, indexed, fleet],
  );
  const choiceOf = (laneId) => ({ [kind === 'car' ? 'carId' : 'driverId']: laneId || null });
  const cancel = () => setPicked(null);

  function pickOf(id, by) {
    const found = findBlock(lanes, id);
    return found && !isFinished(found.block.ride)
      ? { block: found.block, fromId: found.lane.id, by }
      : null;
  }

  return {
    picked,
    aimedId: picked ? aimedId : undefined,
    isPlanKnown: loading.isLoaded && fleet.isLoaded,
    aimAt: setAimedId,
    cancel,
    pickUp(id, by) {
      const pick = pickOf(id, by);
      setPicked(pick);
      setAimedId(by === 'keys' ? pick?.fromId : undefined);
      return pick;
    },
    /** A quick drag can end before its `pick` has been drawn. */
    drop(laneId, pick = picked) {
      cancel();
      if (pick && laneId !== pick.fromId)
        move(pick.block.ride, choiceOf(laneId), planWith(choices, indexed, fleet));
    },
    obstacleIn(laneId) {
      const { ride } = picked.block;
      return obstaclesTo(ride, { carId: ride.carId, ...choiceOf(laneId) }, plan)[0];
    },
  };
}
