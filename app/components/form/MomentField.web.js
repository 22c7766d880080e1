import { useState } from 'react';
import { colors, size, space, type } from '../../constants/theme';
import FieldFrame from './FieldFrame';

/**
 * The browser's own date or time input, which can be typed into and has its own icon. Its value is
 * blank until every part is there, and only `onHalfTyped(isHalfTyped)` tells that from an empty one.
 */
export default function MomentField({ mode, value, onChange, onHalfTyped, readOnly, ...frame }) {
  const [isFocused, setIsFocused] = useState(false);
  const checkParts = ({ target }) => onHalfTyped?.(target.validity.badInput);
  return (
    <FieldFrame isFocused={isFocused} {...frame}>
      <input
        type={mode}
        value={value}
        readOnly={readOnly}
        max={mode === 'date' ? '2399-12-31' : undefined}
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        onChange={(event) => onChange(event.target.value)}
        onKeyUp={checkParts}
        onInput={checkParts}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyle}
      />
    </FieldFrame>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: size.touch,
  padding: `0 ${space.medium}px 0 0`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  font: `${type.body.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
