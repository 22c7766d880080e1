import { useTranslation } from 'react-i18next';
import FieldRow from '../../../../components/form/FieldRow';
import MomentField from '../../../../components/form/MomentField';

/** The fields that `readTypedTime` reads. */
export default function TimeFields({ form, timeLabel }) {
  const { t } = useTranslation();
  return (
    <FieldRow least={150}>
      <MomentField mode="date" label={t('times.date')} {...form.field('day')} />
      <MomentField
        mode="time"
        label={timeLabel ?? t('times.time')}
        onHalfTyped={form.field('isHalfTyped').onChange}
        {...form.field('clock')}
      />
    </FieldRow>
  );
}
