import { useEffect, useState } from 'react';

const SETTLE_MS = 700;

/** False for a moment after `subject` changes, which is when the second half of a double tap lands. */
export default function useHasSettled(subject) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(null);
    };
  }, [subject]);
  return settled === subject;
}
