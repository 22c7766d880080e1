import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { isUnderWay } from '../../../../rules/status';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import FormDialog from '../../../components/form/FormDialog';
import SaveOutcome from '../../../components/form/SaveOutcome';
import useForm from '../../../components/form/useForm';
import { useFormats } from '../../../services/language';
import { usePlanningCalls } from '../../../services/planning.service';
import DriverPicker from '../../ride/picker/DriverPicker';
import { confirmStartingOver } from '../../ride/StartOver';

const MOST_NAMED = 20;

function RideNames({ rides }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      {rides.slice(0, MOST_NAMED).map((ride) => (
        <AppText key={ride.id} variant="small">
          {line(
            `#${ride.number}`,
            formats.dateTime(ride.pickupAt),
            ride.customerName,
            isUnderWay(ride) && t(`ride.status.${ride.status}`),
          )}
          {ride.refusal && <AppText variant="small" tone="danger">{`\n${ride.refusal}`}</AppText>}
        </AppText>
      ))}
      {rides.length > MOST_NAMED && (
        <AppText variant="small">
          {t('planning.picker.more', { count: rides.length - MOST_NAMED })}
        </AppText>
      )}
    </>
  );
}

/** Does one `act`, 'assign' or 'cancel', to all the rides. `onSaved` gets those that were refused. */
export default function SelectionDialog({ act, rides, onSaved, onClose }) {
  const { t } = useTranslation();
  const calls = usePlanningCalls();
  const [left, setLeft] = useState(null);
  const form = useForm({
    initialValues: {},
    read: (value) => ({ value }),
    async confirm({ choice }, { ask }) {
      if (choice) await confirmStartingOver(ask, rides, choice.driverId);
      return { choice };
    },
    async onSubmit({ choice }) {
      const items = rides.map(({ id, version }) => ({ reservationId: id, version, ...choice }));
      const { refused } = await calls[act](items);
      const reasons = new Map(
        refused.map(({ reservationId, message }) => [reservationId, message]),
      );
      const unsaved = rides.filter(({ id }) => reasons.has(id));
      setLeft(unsaved.map((ride) => ({ ...ride, refusal: reasons.get(ride.id) })));
      onSaved(unsaved);
    },
  });
  const count = rides.length;

  if (form.question) return form.question;
  if (left)
    return (
      <Dialog
        title={t('schedule.select.refused', { count: left.length })}
        onClose={onClose}
        actions={<Button label={t('common.done')} onPress={onClose} />}
      >
        <RideNames rides={left} />
        {count > left.length && (
          <AppText tone="muted">
            {t('schedule.select.othersSaved', { count: count - left.length })}
          </AppText>
        )}
      </Dialog>
    );
  if (act === 'assign')
    return (
      <DriverPicker
        rides={rides}
        disabled={form.isSubmitting || form.mustWait}
        notice={<SaveOutcome form={form} />}
        onChoose={(choice) => form.submitWith('choice', choice)}
        onClose={onClose}
      />
    );
  return (
    <FormDialog
      title={t('schedule.cancel.title', { count })}
      form={form}
      submitLabel={t('schedule.cancel.confirm', { count })}
      cancelLabel={t('schedule.cancel.decline')}
      onClose={onClose}
    >
      <RideNames rides={rides} />
      <AppText tone="muted">{t('schedule.cancel.told')}</AppText>
    </FormDialog>
  );
}
