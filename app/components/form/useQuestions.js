import { useState } from 'react';
import { newId } from '../../device/ids';

/**
 * `await ask(Dialog, props)` opens a dialog, which the caller draws as `question`. It resolves with
 * what the dialog gives to `onConfirm`, and rejects with `isDeclined` at `onClose`.
 */
export default function useQuestions() {
  const [question, setQuestion] = useState(null);
  const ask = (Dialog, props) =>
    new Promise((resolve, reject) => {
      const decline = () => reject({ isDeclined: true });
      setQuestion(<Dialog key={newId()} {...props} onConfirm={resolve} onClose={decline} />);
    }).finally(() => setQuestion(null));
  return { ask, question };
}
