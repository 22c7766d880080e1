import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { clockOf, dayOf, instantAt } from '../../../rules/time';
import { useFormats } from '../../services/language';
import FieldFrame from './FieldFrame';
import PickerValue from './PickerValue';

// A date or a time of day belongs to no zone. Picking it in UTC keeps the phone's zone and its
// daylight saving out of it; the form joins the two in the company's zone.
const ZONE = 'UTC';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    toDate: (day) => (day ? new Date(instantAt(day, '12:00', ZONE)) : new Date()),
    fromDate: dayOf,
    format: 'day',
  },
  time: {
    icon: 'clock-outline',
    toDate: (clock) => new Date(instantAt('2020-01-01', clock || '12:00', ZONE)),
    fromDate: clockOf,
    format: 'clock',
  },
};

/** With `mode="date"` the value is `YYYY-MM-DD`, and with `mode="time"` it is `HH:mm`. */
export default function MomentField({ mode, value, onChange, ...frame }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { icon, toDate, fromDate, format } = MODES[mode];
  const [openedAt, setOpenedAt] = useState(null);

  return (
    <FieldFrame icon={icon} {...frame}>
      <PickerValue
        label={frame.label}
        text={value && formats[format](value)}
        placeholder={t('common.choose')}
        onPress={() => setOpenedAt(toDate(value))}
      />
      {openedAt && (
        <DateTimePickerModal
          isVisible
          isDarkModeEnabled
          mode={mode}
          date={openedAt}
          timeZoneName={ZONE}
          confirmTextIOS={t('common.done')}
          cancelTextIOS={t('common.cancel')}
          onCancel={() => setOpenedAt(null)}
          onConfirm={(date) => {
            setOpenedAt(null);
            onChange(fromDate(date, ZONE));
          }}
        />
      )}
    </FieldFrame>
  );
}
