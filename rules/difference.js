import { diffArrays } from 'diff/lib/diff/array.js';

// A word, or a run of signs, with the space after it. The bound cuts up scripts that use no spaces.
const WORD = /(?:[\p{L}\p{M}\p{N}]{1,24}|[^\p{L}\p{N}\s]{1,24})\s*|\s+/gu;
const WORDS_AROUND = 4;

// The search takes the square of this. Past it, everything from the first difference on has changed.
const MOST_EDITS = 200;

const isSameWord = (a, b) => a.trim() === b?.trim();

function runsOf(before, after) {
  const runs = diffArrays(before, after, { comparator: isSameWord, maxEditLength: MOST_EDITS });
  if (runs) return runs;
  const shared = [...before, ''].findIndex((word, index) => !isSameWord(word, after[index]));
  return [
    { count: shared },
    { count: before.length - shared, removed: true },
    { count: after.length - shared, added: true },
  ].filter(({ count }) => count > 0);
}

/** Unchanged words, cut to those that stand beside a change. */
function contextOf(words, { isFirst, isLast }) {
  const head = isFirst && !isLast ? [] : words.slice(0, WORDS_AROUND);
  const tail = isLast ? [] : words.slice(-WORDS_AROUND);
  return words.length > head.length + tail.length + 1 ? [...head, '… ', ...tail] : words;
}

function sideOf(words, runs, otherSide, isWhole) {
  const left = [...words];
  return runs.flatMap((run, index) => {
    if (run[otherSide]) return [];
    const own = left.splice(0, run.count);
    const isChanged = Boolean(run.added || run.removed);
    const place = { isFirst: index === 0, isLast: index === runs.length - 1 };
    return { text: (isChanged || isWhole ? own : contextOf(own, place)).join(''), isChanged };
  });
}

/**
 * Two texts as `{from, to}`, each a list of `{text, isChanged}`. Every changed word is there; unless
 * `isWhole`, the words far from any change are left out.
 */
export function differenceOf(from, to, isWhole) {
  const [before, after] = [from, to].map((text) => text.match(WORD) ?? []);
  const runs = runsOf(before, after);
  return {
    from: sideOf(before, runs, 'added', isWhole),
    to: sideOf(after, runs, 'removed', isWhole),
  };
}
