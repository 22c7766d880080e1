import { useRef, useState } from 'react';
import { newId } from '../../device/ids';

/**
 * `await ask(Dialog, props)` opens a dialog, which the caller draws as `question`. It resolves with
 * what the dialog gives to `onConfirm`, and rejects with `isDeclined` at `onClose`. A dialog that is
 * opened again gets its `lastAnswer`, so that a save that was stopped loses nothing typed there.
 */
export default function useQuestions() {
  const [question, setQuestion] = useState(null);
  const answers = useRef(new Map());
  async function ask(Dialog, props) {
    const lastAnswer = answers.current.get(Dialog);
    const answer = await new Promise((resolve, reject) => {
      const decline = () => reject({ isDeclined: true });
      setQuestion(
        <Dialog
          key={newId()}
          {...props}
          lastAnswer={lastAnswer}
          onConfirm={resolve}
          onClose={decline}
        />,
      );
    }).finally(() => setQuestion(null));
    answers.current.set(Dialog, answer);
    return answer;
  }
  return { ask, question };
}
