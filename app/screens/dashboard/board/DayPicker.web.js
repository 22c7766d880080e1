import { useState } from 'react';
import { View } from 'react-native';
import { isDay } from '../../../../rules/time';
import { colors, type } from '../../../constants/theme';

/** The browser's date input lies unseen over the children, and shows once the keyboard reaches it. */
export default function DayPicker({ label, value, onChange, style, children }) {
  // Half a date is kept here until it is whole.
  const [typed, setTyped] = useState(null);

  function change({ target }) {
    if (typed !== null) setTyped(target.value);
    if (isDay(target.value)) onChange(target.value);
  }

  return (
    <View style={style}>
      {children}
      <input
        type="date"
        max="2399-12-31"
        aria-label={label}
        value={typed ?? value}
        onChange={change}
        onClick={({ target }) => target.showPicker()}
        onKeyUp={({ target }) => setTyped(target.value)}
        onBlur={() => setTyped(null)}
        style={{ ...inputStyle, opacity: typed === null ? 0 : 1 }}
      />
    </View>
  );
}

const inputStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  background: colors.card,
  color: colors.text,
  font: `${type.body.fontSize}px system-ui`,
  textAlign: 'center',
  cursor: 'pointer',
};
