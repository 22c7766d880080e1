import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { clockOf, dayOf, instantAt } from '../../../rules/time';
import { useToday } from '../../services/clock.service';

// A date or a time of day belongs to no zone. Picking it in UTC keeps the phone's zone and its
// daylight saving out of it; the form joins the two in the company's zone.
const ZONE = 'UTC';

const MODES = {
  date: {
    toDate: (day, today) => new Date(instantAt(day || today, '12:00', ZONE)),
    fromDate: dayOf,
  },
  time: {
    toDate: (clock) => new Date(instantAt('2020-01-01', clock || '12:00', ZONE)),
    fromDate: clockOf,
  },
};

/** The phone's own date or time picker, open for as long as it is mounted. */
export default function MomentPicker({ mode, value, onChange, onClose }) {
  const { t } = useTranslation();
  const { toDate, fromDate } = MODES[mode];
  const today = useToday();
  const [openedAt] = useState(() => toDate(value, today));
  return (
    <DateTimePickerModal
      isVisible
      isDarkModeEnabled
      mode={mode}
      date={openedAt}
      timeZoneName={ZONE}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(fromDate(date, ZONE));
      }}
    />
  );
}
