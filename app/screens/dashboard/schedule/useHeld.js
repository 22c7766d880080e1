import { useState } from 'react';
import { shallowEqual } from 'react-redux';

/** The value, or while it `isHeld` the one from before that. A change of `reasons` lets a new one through. */
export default function useHeld(value, isHeld, reasons) {
  const [held, setHeld] = useState(null);
  const isCurrent = held && shallowEqual(held.reasons, reasons);
  if (isHeld && !isCurrent) setHeld({ value, reasons });
  if (!isHeld && held) setHeld(null);
  return isHeld && isCurrent ? held.value : value;
}
