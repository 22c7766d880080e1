// A flag, or a base with its accents, skin tones and joined emoji. Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

/** Text cut into what a reader would count as characters. */
export const charactersOf = (text) => text.match(CHARACTER) ?? [];

/** At most `limit` characters, ending at a word where there is one. */
export function shorten(text, limit) {
  const characters = charactersOf(text);
  if (characters.length <= limit) return text;
  const lastSpace = characters.lastIndexOf(' ', limit);
  return characters
    .slice(0, lastSpace > 0 ? lastSpace : limit)
    .join('')
    .trimEnd();
}

// Letters that Unicode doesn't split into a base and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text without case or accents, for comparing. */
export const fold = (text) =>
  /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .toLowerCase()
        .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter]);
