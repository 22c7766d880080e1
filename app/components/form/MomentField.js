import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../services/language';
import FieldFrame from './FieldFrame';
import MomentPicker from './MomentPicker';
import PickerValue from './PickerValue';

const MODES = {
  date: { icon: 'calendar-blank-outline', format: 'day' },
  time: { icon: 'clock-outline', format: 'clock' },
};

/** With `mode="date"` the value is `YYYY-MM-DD`, and with `mode="time"` it is `HH:mm`. */
export default function MomentField({ mode, value, onChange, readOnly, ...frame }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { icon, format } = MODES[mode];
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame icon={icon} {...frame}>
      <PickerValue
        label={frame.label}
        text={value && formats[format](value)}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(!readOnly)}
      />
      {isOpen && (
        <MomentPicker
          mode={mode}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
