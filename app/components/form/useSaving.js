import { dequal } from 'dequal/lite';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { changedValues, mergeValues } from '../../../rules/merge';
import { newId } from '../../device/ids';
import { selectIsOffline } from '../../store/connection';
import useQuestions from './useQuestions';

// Longer than a double tap, so that its second half can't pass a stop that the first half caused.
const STOP_MS = 800;
const FIND_OUT_MS = 2000;

const NO_TRIES = { unanswered: [], earlierEdits: [] };

// A commit that fails may yet have gone through.
const mayHaveArrived = ({ code }) => code === 'unreachable' || code === 'server_error';

/**
 * How every form saves. docs/architecture.md has the steps.
 * - `stored`: the record that `initialValues` came from, unless it is a new one.
 * - `load({id, stored, unanswered, isInDoubt})`: the `{stored, values}` that the form would open with
 *   now. A live copy will do unless `isInDoubt`. A ride adds what `editsSince` finds in its history.
 * - `confirm(value, {...context, ask})`: asks any questions, and gives the value to save.
 * - `onSubmit(value, context)`: saves. The context has `stored`; an `id` for a new record, the
 *   same at every try; `changes`, the part of the value that was edited; the `earlier` values that
 *   got no answer, with the `{stored, changes}` of each in `earlierEdits`; and `wasCorrected` if any
 *   of those values differs.
 * - `labelOf(name)` and `textOf(name, value)`: a value in words, for when someone else changed it.
 */
export default function useSaving({
  initialValues,
  stored,
  resumed,
  read,
  load,
  confirm = (value) => value,
  onSubmit,
  ...words
}) {
  const [base, setBase] = useState(
    () => resumed ?? { id: newId(), stored, values: initialValues, ...NO_TRIES },
  );
  const [stop, setStop] = useState(null);
  const [isPaused, setIsPaused] = useState(false);
  const [hasArrived, setHasArrived] = useState(false);
  const [saved, setSaved] = useState(null);
  const { ask, question } = useQuestions();

  async function compare(from, mine, isInDoubt) {
    const latest = { stored: from.stored, ...(await load?.({ ...from, isInDoubt })) };
    const meaning = (values) => read(values, latest.stored).value ?? values;
    const merged = mergeValues({
      base: from.values,
      mine,
      theirs: latest.values ?? {},
      unanswered: from.unanswered,
      isSame: (values, name, other) =>
        dequal(meaning(values), meaning({ ...values, [name]: other })),
    });
    return {
      ...merged,
      edits: latest.edits ?? [],
      hasOwnSave: merged.hasOwnSave || latest.hasOwnSave || Boolean(latest.stored && !from.stored),
      next: { ...from, stored: latest.stored, values: { ...from.values, ...latest.values } },
    };
  }

  const changesTo = ({ stored, values: before }, values) =>
    changedValues(read(before, stored).value ?? {}, read(values, stored).value);

  async function send({ id, stored, unanswered, earlierEdits }, values, changes) {
    const meaning = (it) => read(it, stored).value;
    const earlier = unanswered.map(meaning);
    const wasCorrected = earlier.some((sent) => !dequal(sent, meaning(values)));
    const context = { id, stored, changes, earlier, earlierEdits, wasCorrected };
    return onSubmit(await confirm(meaning(values), { ...context, ask }), context);
  }

  async function save(mine, setValues, from = base, isLastTry = false) {
    const { next, values, changes, clashes, edits } = await compare(
      from,
      mine,
      isLastTry || from.unanswered.length > 0,
    );
    const isStale = changes.length > 0 || edits.length > 0;
    setBase(next);
    setValues(values);
    setStop(isStale ? { changes, clashes, edits } : null);
    setIsPaused(isStale);
    if (isStale) return;

    const edit = { stored: next.stored, changes: changesTo(next, values) };
    const withThisTry = {
      ...next,
      unanswered: [...next.unanswered, values],
      earlierEdits: [...next.earlierEdits, edit],
    };
    const mayTryAgain = load && !isLastTry;
    try {
      const result = await send(next, values, edit.changes);
      // An earlier try may have arrived just ahead of this one, which then changed nothing.
      const mayBeRepeat = !next.stored && next.unanswered.length > 0;
      if (mayBeRepeat && mayTryAgain) return await save(values, setValues, withThisTry, true);
      setBase({ ...next, ...NO_TRIES });
      setSaved({ result });
    } catch (error) {
      if (error.code === 'stale_version' && mayTryAgain) return save(values, setValues, next, true);
      if (mayHaveArrived(error)) setBase(withThisTry);
      if (!error.isDeclined) throw error;
    }
  }

  useEffect(() => {
    const timer = isPaused && setTimeout(() => setIsPaused(false), STOP_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  const isOffline = useSelector(selectIsOffline);
  const tries = base.unanswered.length;
  const findOut = useEffectEvent(async () => {
    const found = await compare(base, base.unanswered.at(-1), true).catch(() => null);
    if (found?.hasOwnSave) setHasArrived(true);
  });
  useEffect(() => {
    const timer = tries > 0 && setTimeout(() => findOut(), FIND_OUT_MS);
    return () => clearTimeout(timer);
  }, [tries, isOffline]);

  return {
    ...words,
    base,
    stored: base.stored,
    save,
    addToBase: (more) => setBase((last) => ({ ...last, values: { ...more, ...last.values } })),
    /** `{result}` once it is saved. */
    saved,
    /** Why the last save stopped: `{changes, edits}`, and the `clashes` that await a choice. */
    stop,
    settle: (clash) => setStop({ ...stop, clashes: stop.clashes.filter((it) => it !== clash) }),
    isPaused,
    mustWait: isPaused || stop?.clashes.length > 0,
    /** After a save without an answer: "unknown", and "arrived" once it has been found. */
    lastTry: tries > 0 && (hasArrived ? 'arrived' : 'unknown'),
    differs: (values) => !dequal(values, base.values),
    question,
  };
}
