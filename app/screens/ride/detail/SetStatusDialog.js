import { useTranslation } from 'react-i18next';
import { refuseField } from '../../../../rules/refusal';
import { rankOf, STATUSES } from '../../../../rules/status';
import { instantAt } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Choices from '../../../components/Choices';
import FieldRow from '../../../components/form/FieldRow';
import FormDialog from '../../../components/form/FormDialog';
import MomentField from '../../../components/form/MomentField';
import { useCompany } from '../../../services/account.service';
import { useToday } from '../../../services/clock.service';
import { useRideCalls } from '../../../services/rides.service';
import useRideForm from '../useRideForm';
import Standing from './Standing';

function readChoice({ status, day, clock }, timezone) {
  if (!clock) return { value: { status } };
  if (!day) return refuseField('day', 'input.required');
  const at = instantAt(day, clock, timezone);
  if (!at) return refuseField('clock', 'form.skippedTime');
  if (Date.parse(at) > Date.now()) return refuseField('clock', 'detail.setStatus.future');
  return { value: { status, at } };
}

export default function SetStatusDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const { timezone } = useCompany();
  const { setStatus } = useRideCalls();
  const form = useRideForm(ride, {
    initialValues: { status: ride.status, day: useToday(), clock: '' },
    read: (values) => readChoice(values, timezone),
    onSubmit: ({ status, at }, { stored }) => setStatus(stored, status, at).then(onClose),
  });
  const { status } = form.values;
  const options = STATUSES.filter((value) => value !== 'assigned' || ride.driverId).map(
    (value) => ({ value, label: t(`ride.status.${value}`) }),
  );
  const effect = status === 'scheduled' && ride.driverId ? 'clearsDriver' : 'goesBack';

  return (
    <FormDialog title={t('detail.setStatus.open')} form={form} onClose={onClose}>
      <Standing ride={ride} />
      <Choices label={t('common.status')} options={options} {...form.field('status')} />
      <FieldRow least={150}>
        <MomentField mode="date" label={t('detail.setStatus.date')} {...form.field('day')} />
        <MomentField mode="time" label={t('detail.setStatus.time')} {...form.field('clock')} />
      </FieldRow>
      {rankOf(status) < rankOf(ride.status) && (
        <AppText variant="small" tone="amber">
          {t(`detail.setStatus.${effect}`)}
        </AppText>
      )}
    </FormDialog>
  );
}
