import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { upTo } from '../../../../rules/ride/steps';
import { rankOf, STATUSES } from '../../../../rules/status';
import AppText from '../../../components/AppText';
import Choices from '../../../components/Choices';
import FormDialog from '../../../components/form/FormDialog';
import { useCompany } from '../../../services/account.service';
import { useToday } from '../../../services/clock.service';
import { useRideCalls } from '../../../services/rides.service';
import useRideForm from '../useRideForm';
import Standing from './Standing';
import TimeFields from './times/TimeFields';
import { askIfUnlikely, readTypedTime } from './times/typedTime';

export default function SetStatusDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const { timezone } = useCompany();
  const { setStatus } = useRideCalls();
  const [today] = useState(useToday());

  function read({ status, ...typed }, stored) {
    if (typed.day === today && !typed.clock && !typed.isHalfTyped) return { value: { status } };
    // The times of later steps are about to be cleared, so they aren't in the way.
    const statusTimes = upTo(status, stored.statusTimes);
    const { value, refusal } = readTypedTime(typed, timezone, { statusTimes }, status);
    return refusal ? { refusal } : { value: { status, ...value } };
  }

  const form = useRideForm(ride, {
    initialValues: { status: ride.status, day: today, clock: '', isHalfTyped: false },
    read,
    confirm: (value, asking) => askIfUnlikely(value.status, value.at, asking).then(() => value),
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
      <TimeFields form={form} timeLabel={t('detail.setStatus.time')} />
      {rankOf(status) < rankOf(ride.status) && (
        <AppText variant="small" tone="amber">
          {t(`detail.setStatus.${effect}`)}
        </AppText>
      )}
    </FormDialog>
  );
}
