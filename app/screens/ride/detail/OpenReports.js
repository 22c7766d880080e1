import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { reportName } from '../../../../locales/reportText';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import officePart from '../../officePart';

const ReportAnswers = officePart('ReportAnswers');

/** The driver's open reports, each with the office's answers to choose from. */
export default function OpenReports({ ride, canAnswer }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  return ride.reports.map((report) => (
    <Callout key={report.id} urgent={canAnswer}>
      <AppText bold>
        {line(reportName(report, t, formats), formats.timeBeside(report.at, now))}
      </AppText>
      {report.note ? <AppText>{report.note}</AppText> : null}
      {canAnswer ? (
        <ReportAnswers ride={ride} report={report} />
      ) : (
        <AppText variant="small" tone={report.kind === 'decline' ? 'amber' : 'muted'}>
          {t('reports.awaitingAnswer', { context: report.kind })}
        </AppText>
      )}
    </Callout>
  ));
}
