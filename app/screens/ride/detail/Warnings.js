import { clashesOf } from '../../../../rules/availability';
import { planOf, sharesWith } from '../../../../rules/plan';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import { useBoardFacts, usePacedRides } from '../../../services/board.service';
import useWarnings from '../useWarnings';

const WITH_OWN_BOX = [
  'lateTaps',
  'report',
  'untold',
  'tripUnseen',
  'changeUnseen',
  'cancellationUnseen',
];

/** For the office: every reason why the ride needs attention, but for those with a box of their own. */
export default function Warnings({ ride }) {
  const facts = useBoardFacts();
  const plan = planOf([...usePacedRides().values()].filter(sharesWith([ride])), facts.fleet);
  const warnings = useWarnings(ride, facts, clashesOf(ride, plan), WITH_OWN_BOX);
  if (warnings.length === 0) return null;
  return (
    <Callout urgent>
      {warnings.map((warning) => (
        <AppText key={warning} variant="small" bold>
          {warning}
        </AppText>
      ))}
    </Callout>
  );
}
