import { useTranslation } from 'react-i18next';
import { reportInput } from '../../../../rules/input/rideActions';
import { REPORT_KINDS } from '../../../../rules/ride/reports';
import AppText from '../../../components/AppText';
import Choices from '../../../components/Choices';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import { useQueue } from '../../../services/rides.service';

export default function ReportDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const isCompleted = ride.status === 'completed';
  const form = useForm({
    initialValues: { kind: isCompleted ? 'mistake' : null, note: '' },
    schema: reportInput,
    onSubmit: (report) => queue.report(ride, report).then(onClose),
  });
  const kind = form.field('kind');
  const options = (isCompleted ? ['mistake'] : REPORT_KINDS).map((value) => ({
    value,
    label: t(`ride.report.${value}`),
  }));

  return (
    <FormDialog
      title={t('detail.report.title')}
      form={form}
      submitLabel={t('detail.report.send')}
      onClose={onClose}
    >
      <AppText variant="small" tone={kind.error ? 'danger' : 'muted'}>
        {t('detail.report.kind')}
      </AppText>
      <Choices label={t('detail.report.kind')} options={options} {...kind} />
      <TextField label={t('detail.report.note')} multiline {...form.field('note')} />
    </FormDialog>
  );
}
