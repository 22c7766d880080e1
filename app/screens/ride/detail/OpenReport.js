import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { answersFor, suggestsReassigning } from '../../../../rules/ride/reports';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Callout from '../../../components/Callout';
import ErrorMessage from '../../../components/ErrorMessage';
import Row from '../../../components/Row';
import useAttempt from '../../../components/useAttempt';
import { useFormats } from '../../../services/language';
import { useRideCalls } from '../../../services/rides.service';
import ReassignDialog from './ReassignDialog';

/** The driver's open report, with the office's one-tap answers. */
export default function OpenReport({ ride, canAnswer }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const answer = useAttempt(useRideCalls().answer);
  const [isReassigning, setIsReassigning] = useState(false);
  const { kind, note, at } = ride.report;

  return (
    <Callout urgent={canAnswer}>
      <AppText bold>{line(t(`ride.report.${kind}`), formats.time(at))}</AppText>
      {note ? <AppText>{note}</AppText> : null}
      {canAnswer ? (
        <Row wrap>
          {suggestsReassigning(ride) && (
            <Button
              kind="outline"
              label={t('detail.answer.reassign')}
              onPress={() => setIsReassigning(true)}
            />
          )}
          {answersFor(ride).map((choice) => (
            <Button
              key={choice}
              kind="outline"
              label={t(`detail.answer.${choice}`)}
              disabled={answer.isRunning}
              onPress={() => answer.run(ride, choice)}
            />
          ))}
        </Row>
      ) : (
        <AppText variant="small" tone="muted">
          {t('detail.report.awaitingAnswer')}
        </AppText>
      )}
      <ErrorMessage error={answer.error} />
      {isReassigning && <ReassignDialog ride={ride} onClose={() => setIsReassigning(false)} />}
    </Callout>
  );
}
