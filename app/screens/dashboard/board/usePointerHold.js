import { useEffect, useMemo, useRef, useState } from 'react';
import { SECOND } from '../../../../rules/time';

// Long enough to aim at a row and press it, and for a flick to come to rest.
const REST_MS = 3 * SECOND;

const isMouse = ({ nativeEvent }) => nativeEvent.pointerType === 'mouse';

/** Whether a finger or a mouse is at work on the view that takes `handlers`. */
export default function usePointerHold() {
  const [isHeld, setIsHeld] = useState(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  const handlers = useMemo(() => {
    function hold() {
      clearTimeout(timer.current);
      setIsHeld(true);
    }
    function holdBriefly() {
      hold();
      timer.current = setTimeout(() => setIsHeld(false), REST_MS);
    }
    return {
      onTouchStart: hold,
      onTouchEnd: holdBriefly,
      onTouchCancel: holdBriefly,
      onWheel: holdBriefly,
      onPointerDown: (event) => isMouse(event) && holdBriefly(),
      onPointerMove: (event) => isMouse(event) && holdBriefly(),
      onPointerLeave: (event) => isMouse(event) && setIsHeld(false),
    };
  }, []);

  return { isHeld, handlers };
}
