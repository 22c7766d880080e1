import { useCallback, useEffect, useRef, useState } from 'react';
import { SECOND } from '../../../../rules/time';

// Long enough to aim at a row and press it, and for a flick to come to rest.
const REST_MS = 3 * SECOND;

// A browser never reports the end of a touch whose element has gone, so that hold runs out too.
const LONGEST_TOUCH_MS = 30 * SECOND;

const isMouse = ({ nativeEvent }) => nativeEvent.pointerType === 'mouse';

/** Whether a finger or a mouse is at work on the view that takes `handlers`, or a mouse over it. */
export default function usePointerHold() {
  const [isHeld, setIsHeld] = useState(false);
  const [hasMouse, setHasMouse] = useState(false);
  const timer = useRef(null);

  const release = useCallback(() => {
    clearTimeout(timer.current);
    setIsHeld(false);
  }, []);
  useEffect(() => release, [release]);

  function holdFor(milliseconds) {
    clearTimeout(timer.current);
    timer.current = setTimeout(release, milliseconds);
    setIsHeld(true);
  }

  return {
    isHeld,
    hasMouse,
    handlers: {
      onTouchStart: () => holdFor(LONGEST_TOUCH_MS),
      onTouchEnd: () => holdFor(REST_MS),
      onTouchCancel: () => holdFor(REST_MS),
      onWheel: () => holdFor(REST_MS),
      onPointerDown: (event) => isMouse(event) && holdFor(REST_MS),
      onPointerMove(event) {
        setHasMouse(isMouse(event));
        if (isMouse(event)) holdFor(REST_MS);
      },
      onPointerLeave(event) {
        setHasMouse(false);
        if (isMouse(event)) release();
      },
    },
  };
}
