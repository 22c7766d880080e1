import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportInput } from '../../../../rules/input/rideActions';
import { reportKindsFor } from '../../../../rules/ride/reports';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import Row from '../../../components/Row';
import useHasSettled from '../../../components/useHasSettled';
import { space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';
import { useQueue } from '../../../services/rides.service';

const DELAYS_MIN = [5, 10, 15, 20, 30, 45];

function Delays({ onChoose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const hasSettled = useHasSettled(true);
  return (
    <>
      <AppText variant="small" tone="muted">
        {t('reports.lateBy')}
      </AppText>
      <Row wrap style={styles.delays}>
        {DELAYS_MIN.map((minutes) => (
          <Button
            key={minutes}
            kind="outline"
            label={formats.duration(minutes)}
            disabled={!hasSettled}
            onPress={() => onChoose(minutes)}
            style={styles.delay}
          />
        ))}
      </Row>
    </>
  );
}

export default function ReportDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const form = useForm({
    initialValues: {
      kind: ride.status === 'completed' ? 'mistake' : null,
      note: '',
      minutes: null,
    },
    schema: reportInput,
    onSubmit: (report) => queue.report(ride, report).then(onClose),
  });
  const kind = form.field('kind');
  const options = reportKindsFor(ride).map((value) => ({
    value,
    label: t(`ride.report.${value}`),
  }));
  const sendDelay = (minutes) => form.formik.setFieldValue('minutes', minutes).then(form.submit);

  return (
    <FormDialog
      title={t('reports.title')}
      form={form}
      submitLabel={t('reports.send')}
      onClose={onClose}
    >
      <AppText variant="small" tone={kind.error ? 'danger' : 'muted'}>
        {t('reports.kind')}
      </AppText>
      <Choices label={t('reports.kind')} options={options} {...kind} />
      {kind.value === 'late' && <Delays onChoose={sendDelay} />}
      <TextField
        label={t(kind.value === 'other' ? 'reports.what' : 'reports.note')}
        multiline
        {...form.field('note')}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  delays: { columnGap: space.small, rowGap: space.small },
  delay: { flexGrow: 1, minWidth: '28%', paddingHorizontal: space.tight },
});
