import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { takesCosts } from '../../../../rules/ride/costs';
import { rankOf } from '../../../../rules/status';
import Button from '../../../components/Button';
import CostDialog from '../../../components/costs/CostDialog';
import CostList from '../../../components/costs/CostList';
import ErrorMessage from '../../../components/ErrorMessage';
import useAttempt from '../../../components/useAttempt';
import { useNow } from '../../../services/clock.service';
import { useQueue, useRideCalls } from '../../../services/rides.service';

function CorrectCostDialog({ ride, cost, onClose }) {
  const { t } = useTranslation();
  const calls = useRideCalls();
  const removal = useAttempt(() => calls.removeCost(ride, cost.id).then(onClose));
  return (
    <CostDialog
      cost={ride.costs.find(({ id }) => id === cost.id) ?? cost}
      onSubmit={(_, { changes }) => calls.correctCost(ride, cost.id, changes)}
      onClose={onClose}
    >
      <Button
        kind="danger"
        label={t('costs.remove')}
        busy={removal.isRunning}
        onPress={removal.run}
      />
      <ErrorMessage error={removal.error} />
    </CostDialog>
  );
}

/** Tolls, parking and the like. The ride's driver adds them through the queue, with or without a signal. */
export default function Costs({ ride, forDriver, forOffice }) {
  const queue = useQueue();
  const calls = useRideCalls();
  const isQueued = takesCosts(ride, useNow()) && forDriver;
  const [isAdding, setIsAdding] = useState(false);
  const [corrected, setCorrected] = useState(null);
  const mayAdd = (isQueued || forOffice) && rankOf(ride.status) > rankOf('assigned');

  async function add(cost, { id, wasCorrected }) {
    if (isQueued) return queue.addCost(ride, cost);
    await calls.addCost(ride, { ...cost, id });
    if (wasCorrected) await calls.correctCost(ride, id, cost);
  }

  return (
    <>
      {(mayAdd || ride.costs.length > 0) && (
        <CostList
          costs={ride.costs}
          onAdd={mayAdd && (() => setIsAdding(true))}
          onCorrect={forOffice && setCorrected}
        />
      )}
      {isAdding && <CostDialog onSubmit={add} onClose={() => setIsAdding(false)} />}
      {corrected && (
        <CorrectCostDialog ride={ride} cost={corrected} onClose={() => setCorrected(null)} />
      )}
    </>
  );
}
