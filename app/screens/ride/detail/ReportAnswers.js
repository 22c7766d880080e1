import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answerName } from '../../../../locales/reportText';
import { answersFor, suggestsReassigning } from '../../../../rules/ride/reports';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import TextField from '../../../components/form/TextField';
import Row from '../../../components/Row';
import useAttempt from '../../../components/useAttempt';
import useHasSettled from '../../../components/useHasSettled';
import { useRideCalls } from '../../../services/rides.service';
import ReassignDialog from './ReassignDialog';

/** The office's one-tap answers to a report, any of which can carry a line of text. */
export default function ReportAnswers({ ride, report }) {
  const { t } = useTranslation();
  const answer = useAttempt(useRideCalls().answer);
  const hasSettled = useHasSettled(ride.reports.indexOf(report));
  const [note, setNote] = useState(null);
  const [isReassigning, setIsReassigning] = useState(false);
  const noteFault = answer.error?.fields?.note;

  return (
    <>
      {note !== null && (
        <TextField
          label={t('reports.line')}
          hint={t('reports.lineHint')}
          autoFocus
          value={note}
          error={noteFault}
          onChange={setNote}
        />
      )}
      <Row wrap>
        {suggestsReassigning(ride, report) && !note && (
          <Button
            kind="outline"
            label={t('reports.answer.reassign')}
            onPress={() => setIsReassigning(true)}
          />
        )}
        {answersFor(ride, report).map((choice) => (
          <Button
            key={choice}
            kind="outline"
            label={answerName(choice, report.kind, t)}
            disabled={answer.isRunning || !hasSettled}
            onPress={() => answer.run(ride, { reportId: report.id, answer: choice, note })}
          />
        ))}
        {note === null && (
          <Button kind="text" label={t('reports.addLine')} onPress={() => setNote('')} />
        )}
      </Row>
      <ErrorMessage error={noteFault ? null : answer.error} />
      {isReassigning && <ReassignDialog ride={ride} onClose={() => setIsReassigning(false)} />}
    </>
  );
}
