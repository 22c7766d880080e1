import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { columnLabel } from '../../../../locales/columnLabel';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Callout from '../../../components/Callout';
import Choices from '../../../components/Choices';

function Problems({ problems }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(10);
  const count = new Set(problems.map(({ row }) => row)).size;
  return (
    <Callout urgent>
      <AppText bold>{t('files.import.problems', { count })}</AppText>
      <AppText variant="small">{t('files.import.problemsHint')}</AppText>
      {problems.slice(0, shown).map(({ row, field, message }) => (
        <AppText key={`${row} ${field}`} variant="small" selectable>
          <AppText variant="small" bold>
            {line(t('files.row', { number: row }), field !== 'row' && columnLabel(field, t))}:
          </AppText>{' '}
          {message}
        </AppText>
      ))}
      {problems.length > shown && (
        <Button kind="text" label={t('files.import.more')} onPress={() => setShown(shown + 200)} />
      )}
    </Callout>
  );
}

/** What an import would do, or has done: its counts, its problems, and all that had to be decided. */
export default function ImportReport({ report, isDone, onDayOrder }) {
  const { t } = useTranslation();
  const { created, skipped, completed, problems, notes, dayFirst } = report;
  return (
    <>
      <AppText role="status" variant="heading">
        {line(
          t(isDone ? 'files.import.done' : 'files.import.ready', { count: created }),
          skipped > 0 && t('files.import.there', { count: skipped }),
          completed > 0 && t('files.import.completed', { count: completed }),
        )}
      </AppText>
      {problems.length > 0 && <Problems problems={problems} />}
      {notes.length > 0 && (
        <Callout>
          {notes.map((note) => (
            <AppText key={note} variant="small">
              • {note}
            </AppText>
          ))}
          {!isDone && dayFirst !== null && (
            <Choices
              label={t('files.import.dayOrder')}
              options={[
                { value: false, label: t('files.import.monthFirst') },
                { value: true, label: t('files.import.dayFirst') },
              ]}
              value={dayFirst}
              onChange={onDayOrder}
            />
          )}
        </Callout>
      )}
    </>
  );
}
