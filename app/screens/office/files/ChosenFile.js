import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { dayOf } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import Fill from '../../../components/Fill';
import Footer from '../../../components/Footer';
import Loading from '../../../components/Loading';
import Row from '../../../components/Row';
import Scroll from '../../../components/Scroll';
import { colors } from '../../../constants/theme';
import { useCompany } from '../../../services/account.service';
import ColumnChoices from './ColumnChoices';
import ImportReport from './ImportReport';
import PreviewRows from './PreviewRows';
import useImport from './useImport';

function tabAfter(kind, { rows }, { timezone }) {
  if (kind !== 'rides') return { screen: kind === 'drivers' ? 'Team' : 'Customers' };
  const [first] = rows.map(({ pickupAt }) => pickupAt).sort();
  return { screen: 'Rides', params: first && { date: dayOf(first, timezone) } };
}

/** A file's preview, its import, and how that went. */
export default function ChosenFile({ kind, file, onAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const [job, setJob] = useState({ kind, file });
  const { preview, previewError, isReading, run, isRunning, error, progress, result } =
    useImport(job);
  const change = (choices) => isRunning || setJob({ ...job, ...choices });
  const count = preview ? preview.created + preview.completed : 0;
  const isUnanswered = (failure) => failure?.code === 'unreachable';

  return (
    <>
      <Scroll>
        <Row wrap>
          <Fill least={180}>
            <AppText tone="muted">{line(t(`files.kind.${kind}`), file.name)}</AppText>
          </Fill>
          <Button
            kind="text"
            label={t('files.import.another')}
            disabled={isRunning}
            onPress={onAnother}
          />
        </Row>
        {!preview && (isReading || isUnanswered(previewError)) ? (
          <Loading error={!isReading && previewError} onRetry={() => change()} />
        ) : (
          <ErrorMessage error={previewError} />
        )}
        {result && <ImportReport report={result} isDone />}
        {preview && !result && (
          <>
            <ImportReport report={preview} onDayOrder={(dayFirst) => change({ dayFirst })} />
            <ColumnChoices
              kind={kind}
              columns={preview.columns}
              chosen={job.fields}
              onChange={(fields) => change({ fields })}
            />
            <PreviewRows rows={preview.rows} />
          </>
        )}
      </Scroll>
      {preview && (
        <Footer>
          <ErrorMessage
            error={isUnanswered(error) ? { message: t('files.import.unanswered') } : error}
          />
          {isRunning && (
            <>
              <AppText variant="small" tone="muted">
                {t('files.import.running')}
              </AppText>
              <progress
                value={progress || undefined}
                aria-label={t('files.import.title')}
                style={progressStyle}
              />
            </>
          )}
          {result ? (
            <Button
              label={t(`files.import.see.${kind}`)}
              onPress={() => navigation.popTo('Tabs', tabAfter(kind, result, company))}
            />
          ) : (
            <Button
              label={t('files.import.submit', { count })}
              busy={isRunning || isReading}
              disabled={count === 0}
              onPress={run}
            />
          )}
        </Footer>
      )}
    </>
  );
}

const progressStyle = { width: '100%', accentColor: colors.amber };
