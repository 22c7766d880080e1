import { useState } from 'react';
import MomentPicker from '../../../components/form/MomentPicker';
import Touch from '../../../components/Touch';

/** Its children, which open a calendar when pressed. */
export default function DayPicker({ label, value, onChange, style, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touch aria-label={label} onPress={() => setIsOpen(true)} style={style}>
        {children}
      </Touch>
      {isOpen && (
        <MomentPicker
          mode="date"
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
