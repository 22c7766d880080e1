import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { isWebPage, withScheme } from '../linkTemplate.js';
import { charactersOf } from '../text.js';
import { isDay, parseInstant } from '../time.js';

// NUL and half a surrogate pair: neither database, nor UTF-8, can hold them.
const UNSTORABLE = /[\0\p{Cs}]/u;

const storable = (limit) => [
  v.maxLength(limit, 'input.tooLong'),
  v.check((value) => !UNSTORABLE.test(value), 'input.badCharacter'),
];

// Direction marks and zero-width spaces come along with text copied from a chat or a contact card.
const visiblePart = (value) => value.replace(/\p{Cf}/gu, '').trim();

export const text = (limit) =>
  v.pipe(
    v.string(),
    v.trim(),
    ...storable(limit),
    v.transform((value) => (visiblePart(value) ? value : '')),
  );

export const requiredText = (limit) => v.pipe(text(limit), v.nonEmpty('input.required'));

export const optionalText = (limit) => v.nullish(text(limit), '');

// The sign's limit counts characters as people do, and one of those can be many code units.
const SIGN_CODE_UNITS = LIMITS.signText * 16;

export const signText = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(SIGN_CODE_UNITS, 'input.signText'),
  v.check((value) => charactersOf(value).length <= LIMITS.signText, 'input.signText'),
  text(SIGN_CODE_UNITS),
);

/** A value that is null when it is missing, or its form field is empty. */
export const orBlank = (schema) =>
  v.nullish(
    v.pipe(
      v.unknown(),
      v.transform((value) => (typeof value === 'string' && !value.trim() ? null : value)),
      v.nullable(schema),
    ),
    null,
  );

export const id = requiredText(LIMITS.id);

export const token = requiredText(LIMITS.token);

export const uuid = v.pipe(v.string(), v.uuid('input.uuid'), v.toLowerCase());

/** Forms and query strings carry numbers as text, and some keyboards type them full-width. */
const numberLike = (pattern) =>
  v.transform((value) => {
    const typed = typeof value === 'string' ? value.normalize('NFKC').trim() : '';
    return pattern.test(typed) ? Number(typed) : value;
  });

export const wholeNumber = (min, max, message) =>
  v.pipe(
    v.unknown(),
    numberLike(/^-?\d+$/),
    v.number(message ?? 'input.wholeNumber'),
    v.integer(message ?? 'input.wholeNumber'),
    v.minValue(min, message ?? 'input.tooSmall'),
    v.maxValue(max, message ?? 'input.tooLarge'),
  );

export const version = wholeNumber(0, Number.MAX_SAFE_INTEGER);

/** One of the API's words, however it is spaced or capitalised ("Point to point"). */
export const choice = (options) =>
  v.pipe(
    text(LIMITS.id),
    v.transform((value) => value.toLowerCase().replace(/[\s-]+/g, '_')),
    v.picklist(options, 'input.choice'),
  );

/** The length is checked first, so that a huge list is refused without reading its items. */
export const list = (item, limit) =>
  v.pipe(v.custom(Array.isArray), v.maxLength(limit, 'input.tooMany'), v.array(item));

export const instant = v.pipe(
  text(LIMITS.id),
  v.transform(parseInstant),
  v.string('input.instant'),
);

export const day = v.pipe(v.string(), v.trim(), v.check(isDay, 'input.day'));

export const phone = v.pipe(
  text(LIMITS.phone),
  v.check((value) => value === '' || /(\p{Nd}.*){3}/u.test(value), 'input.phone'),
);

/** The one spelling of an email, whether or not it is a proper one. */
export const typedEmail = v.pipe(
  text(LIMITS.email),
  v.transform(visiblePart),
  v.normalize('NFKC'),
  v.toLowerCase(),
);

export const emailOrBlank = v.pipe(
  typedEmail,
  v.maxLength(LIMITS.email, 'input.tooLong'),
  // Nothing that a mail header would read as a second address or a comment.
  v.check((value) => !/[\s\p{Cc}<>(),;:"\\]/u.test(value), 'input.email'),
  v.regex(/^$|^[^@]+@[^@.]+(\.[^@.]+)+$/, 'input.email'),
);

export const email = v.pipe(emailOrBlank, v.nonEmpty('input.required'));

/** Never trimmed, but the same however a keyboard composes its accents. */
export const password = v.pipe(
  v.string(),
  v.nonEmpty('input.required'),
  ...storable(LIMITS.passwordMax),
  v.normalize('NFC'),
);

export const newPassword = v.pipe(password, v.minLength(LIMITS.passwordMin, 'input.tooShort'));

const degrees = (limit) =>
  v.pipe(
    v.unknown(),
    numberLike(/^-?\d+(\.\d+)?$/),
    v.number('input.position'),
    v.check((value) => Math.abs(value) <= limit, 'input.position'),
  );

export const position = v.object({ lat: degrees(90), lng: degrees(180) });

/** An address that may be blank. Bare text is an address without coordinates. */
export const addressOrBlank = v.pipe(
  v.unknown(),
  v.transform((value) => (typeof value === 'string' ? { text: value } : value)),
  v.object({
    text: text(LIMITS.address),
    lat: v.nullish(position.entries.lat, null),
    lng: v.nullish(position.entries.lng, null),
  }),
  v.check(({ lat, lng }) => (lat === null) === (lng === null), 'input.position'),
);

export const address = v.pipe(
  addressOrBlank,
  v.check((value) => value.text !== '', 'input.required'),
);

export const linkOrBlank = v.pipe(
  text(LIMITS.address),
  v.transform(withScheme),
  v.check((link) => link === '' || isWebPage(link), 'rates.faults.paymentLink'),
);
