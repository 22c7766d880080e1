import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { line } from '../../../../../locales/formats';
import { withLateRecord } from '../../../../../rules/ride/lateDecision';
import { isOfficeTime, stepTimesOf } from '../../../../../rules/ride/legs';
import { DRIVER_STEPS } from '../../../../../rules/status';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Callout from '../../../../components/Callout';
import ErrorMessage from '../../../../components/ErrorMessage';
import Row from '../../../../components/Row';
import useAttempt from '../../../../components/useAttempt';
import useSentText from '../../../../components/useSentText';
import { space } from '../../../../constants/theme';
import { useFormats } from '../../../../services/language';
import { useRideCalls } from '../../../../services/rides.service';

function TableRow({ cells, isHead }) {
  return (
    <View role="row" style={styles.row}>
      {cells.map((text, column) => (
        <AppText
          key={column}
          role={isHead ? 'columnheader' : 'cell'}
          variant={isHead ? 'caption' : 'small'}
          tone={isHead ? 'muted' : 'text'}
          bold={column === cells.length - 1}
          style={styles.cell}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** What a driver sent too late, beside what the ride says, for the office to use or leave out. */
export default function LateRecord({ ride, record }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const textOf = useSentText();
  const decision = useAttempt(useRideCalls().decideLateTaps);
  const timeText = (at) => formats.timeBeside(at, ride.pickupAt);
  const cell = ({ statusTimes }, step) => (statusTimes[step] ? timeText(statusTimes[step]) : '–');

  const hasTimes = stepTimesOf(record).length > 0;
  const steps = [...DRIVER_STEPS, 'cancelled'].filter(
    (step) => ride.statusTimes[step] || record.statusTimes[step],
  );
  const extras = [...record.ticks, ...record.costs.map((cost) => ({ cost, at: cost.at }))];
  const outcome = withLateRecord(ride, record, ride.updatedAt);
  const takesOver = outcome.driverId !== ride.driverId;

  return (
    <Callout urgent={record.isFlagged} style={styles.record}>
      <AppText role="heading" aria-level={2} bold>
        {t(hasTimes ? 'times.late.title' : 'times.late.extrasTitle', { name: record.name })}
      </AppText>
      {hasTimes && (
        <View role="table">
          <TableRow isHead cells={[t('common.status'), t('times.late.onRide'), record.name]} />
          {steps.map((step) => (
            <TableRow
              key={step}
              cells={[
                t(`ride.status.${step}`),
                `${cell(ride, step)} ${isOfficeTime(ride, step) ? t('times.byOffice') : ''}`,
                cell(record, step),
              ]}
            />
          ))}
        </View>
      )}
      {extras.map((extra, index) => (
        <AppText key={index} variant="small">
          {line(textOf(extra), timeText(extra.at))}
        </AppText>
      ))}
      {(takesOver || outcome.status !== ride.status) && (
        <AppText variant="small" tone="muted">
          {t('times.late.becomes', {
            status: t(`ride.status.${outcome.status}`),
            name: record.name,
          })}
          {takesOver &&
            ride.driverName &&
            ` ${t('detail.cancel.driverTold', { name: ride.driverName })}`}
        </AppText>
      )}
      <Row wrap>
        <Button
          kind="outline"
          label={t(hasTimes ? 'times.late.use' : 'times.late.useCosts')}
          disabled={decision.isRunning}
          onPress={() => decision.run(ride, record.memberId, true)}
        />
        <Button
          kind="text"
          label={t('times.late.drop')}
          disabled={decision.isRunning}
          onPress={() => decision.run(ride, record.memberId, false)}
        />
      </Row>
      <ErrorMessage error={decision.error} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  record: { gap: space.small },
  row: { flexDirection: 'row', gap: space.small, paddingVertical: 2 },
  cell: { flex: 1 },
});
