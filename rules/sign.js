// Fitting the pickup sign: where its text may break, and which breaks let it be largest.
import { charactersOf } from './text.js';

// Up to these lengths, "Anne-Marie" or a Chinese name is read as one word and stays on one line.
const LONGEST_WHOLE_HYPHENATED = 12;
const LONGEST_WHOLE_IDEOGRAPHS = 6;

const SPACES = /[^\S\u00A0]+/;
const HYPHEN = /^[-/\u2010\u2013\u2014]$/;
const IDEOGRAPH = /^[\u3400-\u9FFF\u{20000}-\u{323AF}]/u;
const WIDE_PUNCTUATION = /^[、。，！？：；・]$/;
const OPENING = /^[(（「『《【“]$/;
const LETTER_OR_DIGIT = /^[\p{L}\p{N}]/u;

function mayBreakBetween(before, after, wordLength) {
  if (!LETTER_OR_DIGIT.test(after) || OPENING.test(before)) return false;
  if (IDEOGRAPH.test(after) || WIDE_PUNCTUATION.test(before))
    return wordLength > LONGEST_WHOLE_IDEOGRAPHS;
  return HYPHEN.test(before) && wordLength > LONGEST_WHOLE_HYPHENATED;
}

function piecesOfWord(word) {
  const characters = charactersOf(word);
  const pieces = [];
  characters.forEach((character, index) => {
    if (index === 0 || mayBreakBetween(characters[index - 1], character, characters.length))
      pieces.push({ text: '', startsWord: index === 0 });
    pieces.at(-1).text += character;
  });
  return pieces;
}

/** The text as `{text, startsWord}` pieces. A line may end only between two of them. */
export const signPieces = (text) => text.split(SPACES).flatMap(piecesOfWord);

// A font's line has room for one accent. This is about how far each further one reaches, in ems.
const ACCENT_HEIGHT = 0.25;

/** The room, in ems, that piled-up accents need above and below the text. */
export function headroomOf(text) {
  const piles = text.normalize('NFD').match(/\p{Mn}{2,}/gu) ?? [];
  return Math.max(0, ...piles.map((pile) => pile.length - 1)) * ACCENT_HEIGHT;
}

const joined = (line, piece, spaceWidth) => ({
  text: line.text + (piece.startsWord ? ' ' : '') + piece.text,
  width: line.width + (piece.startsWord ? spaceWidth : 0) + piece.width,
  height: Math.max(line.height, piece.height),
});

function wrap([first, ...others], spaceWidth, limit) {
  const lines = [first];
  for (const piece of others) {
    const longer = joined(lines.at(-1), piece, spaceWidth);
    if (longer.width < limit) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return lines;
}

/**
 * The `{lines, fontSize}` that fill the frame best. Each piece has its measured `width` and
 * `height`, in ems like `spaceWidth` and `headroom`. Of equal sizes, the most even lines win.
 */
export function fitSign({ pieces, spaceWidth, headroom }, frame) {
  let best = { fontSize: 0 };
  // Each round wraps just inside the last one's widest line, until no line can get narrower.
  for (let limit = Infinity; ;) {
    const lines = wrap(pieces, spaceWidth, limit);
    const width = Math.max(...lines.map((line) => line.width));
    const height = lines.reduce((sum, line) => sum + line.height, 2 * headroom);
    if (width >= limit) return best;
    const fontSize = Math.min(frame.width / width, frame.height / height);
    if (fontSize >= best.fontSize) best = { fontSize, lines: lines.map(({ text }) => text) };
    limit = width;
  }
}
