import { useEffect, useRef } from 'react';

/** A ref for the element that takes the keyboard's focus when `isWanted` turns true. */
export default function useFocusWhen(isWanted) {
  const element = useRef(null);
  useEffect(() => {
    if (isWanted) element.current.focus({ preventScroll: true });
  }, [isWanted]);
  return element;
}
