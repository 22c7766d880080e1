import { useRef, useState } from 'react';

/** An action behind a button: `run` ignores a second press, and keeps a failure as `error`. */
export default function useAttempt(action) {
  const [outcome, setOutcome] = useState({ isRunning: false, error: null });
  // State alone would let through two presses in one frame.
  const isRunning = useRef(false);

  async function run(...input) {
    if (isRunning.current) return;
    isRunning.current = true;
    setOutcome({ isRunning: true, error: null });
    let error = null;
    try {
      await action(...input);
    } catch (failure) {
      error = failure;
    }
    isRunning.current = false;
    setOutcome({ isRunning: false, error });
  }

  return { ...outcome, run };
}
