import { useEffect, useEffectEvent } from 'react';

const PAUSE_MS = 200;

/** Calls `onPause(text)` when the text has stopped changing, and at once when it is emptied. */
export default function useTypingPause(text, onPause) {
  const report = useEffectEvent(() => onPause(text));
  useEffect(() => {
    const timer = setTimeout(() => report(), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
}
