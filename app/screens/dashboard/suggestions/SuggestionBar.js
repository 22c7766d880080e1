import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { errorText } from '../../../services/language';
import { useFleet } from '../../../services/planning.service';
import { useDrivers } from '../../../services/team.service';
import BoardBar from '../board/BoardBar';
import OneSuggestion from './OneSuggestion';

const asFailure = (text) => (
  <AppText variant="small" tone="danger" bold>
    {text}
  </AppText>
);

/** Under the schedule, for `useSuggestions`. `rideId` is the ride that is open beside it. */
export default function SuggestionBar({ suggestions, rideId }) {
  const { t } = useTranslation();
  const { proposal, error, assigned, suggest, accept, close } = suggestions;
  const carCount = useFleet().carsToLend.length;
  const drivers = useDrivers();
  const closeButton = (label) => (
    <Button kind="outline" label={t(label)} disabled={accept.isRunning} onPress={close} />
  );

  if (assigned) {
    const { count, refused } = assigned;
    return (
      <BoardBar
        title={t('planning.suggest.assigned', { count })}
        text={
          refused.length > 0
            ? asFailure(
                t('planning.suggest.refused', {
                  count: refused.length,
                  reason: refused[0].message,
                }),
              )
            : t('planning.suggest.whoHasSeen')
        }
      >
        {closeButton('common.done')}
      </BoardBar>
    );
  }
  if (!proposal) {
    return (
      <BoardBar text={error ? asFailure(errorText(error)) : t('planning.suggest.working')}>
        {closeButton('common.cancel')}
        {error && <Button label={t('common.tryAgain')} onPress={suggest} />}
      </BoardBar>
    );
  }
  if (proposal.unassigned === 0)
    return (
      <BoardBar title={t('planning.suggest.noneNeeded')}>{closeButton('common.done')}</BoardBar>
    );

  const count = proposal.choices.size;
  const failure = error?.code === 'unreachable' ? t('planning.suggest.unanswered') : error?.message;
  // Cars that drivers share look the same as a fleet that is only partly listed.
  const mayHaveMoreCars = proposal.lacksCars && carCount > 0 && carCount < drivers?.length;
  const hint = [
    mayHaveMoreCars && t('planning.suggest.onlyListedCars', { count: carCount }),
    count > 0 && t('planning.suggest.unsaved'),
  ];
  return (
    <>
      {proposal.choices.has(rideId) && (
        <OneSuggestion key={rideId} id={rideId} proposal={proposal} />
      )}
      <BoardBar
        title={t('planning.suggest.summary', { covered: count, count: proposal.unassigned })}
        text={count > 0 && failure ? asFailure(failure) : hint.filter(Boolean).join(' ') || null}
      >
        <Row wrap>
          {closeButton('planning.suggest.discard')}
          {count > 0 && (
            <Button
              label={t('planning.suggest.accept', { count })}
              busy={accept.isRunning}
              onPress={accept.run}
            />
          )}
        </Row>
      </BoardBar>
    </>
  );
}
