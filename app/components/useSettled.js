import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** What was typed, as of the last pause in typing. */
export default function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
