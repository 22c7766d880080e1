import fc from 'fast-check';

export const UNSTORABLE = ['a\0b', '\ud800'];

const TEXTS = [
  ...[...UNSTORABLE, 'x\udfff', '', ' ', '\r\nbcc: a@example.com', '\u202e', '%', '../..', "'; --"],
  ...['__proto__', 'constructor', '{{limit}} $t(errors.invalid)', '<script>', '\u{10FFFF}'],
  ...['2030-02-30', '2030-02-30T10:00:00Z', '2030-03-10T02:30', '2030-03-10T02:30:00-05:00'],
  ...['0000-00-00', '2399-12-31T23:59:59-23:59', '2030-06-20T24:00:00Z', '2030-06-20T10:00+99:99'],
  ...['-1', '1e400', '99999999999999999999'],
  // The first grows eighteenfold when its accents are split off.
  ...['\ufdfa', '\u0301', '1', 'a '].flatMap((text) => [39, 199, 3999].map((n) => text.repeat(n))),
  'x'.repeat(20_000),
  'x'.repeat(300_000),
];

export const oddText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...TEXTS) },
  fc.string({ unit: 'binary' }),
);

/** JSON text, since some of these can't be made by `JSON.stringify`. */
export const oddJson = fc.oneof(
  { weight: 3, arbitrary: oddText.map((text) => JSON.stringify(text)) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      ...['null', 'true', '0', '-0', '-1', '1.5', '2147483648', '9007199254740991', '1e400'],
      ...['[]', '{}', '[null]', '{"text":null}', '{"toString":1}', '{"length":1e9}'],
      ...['{"__proto__":{"polluted":true}}', '{"constructor":{"prototype":{"polluted":true}}}'],
      '['.repeat(50_000) + ']'.repeat(50_000),
      `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
      JSON.stringify(Array(20_000).fill('stop')),
    ),
  },
  fc.json(),
);

export const oddBytes = fc.oneof(
  oddJson,
  fc.constantFrom('', '{', '{"a":1,}', '\ufeff{}'),
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
);

export const oddHeaders = fc.constantFrom(
  ...['text/plain', 'application/x-www-form-urlencoded', 'application/json; charset=x', ';'].map(
    (type) => ({ 'content-type': type }),
  ),
  ...['*', 'es-999-u-hc-h23', 'en-'.repeat(500)].map((tags) => ({ 'accept-language': tags })),
  ...['Bearer', 'Bearer a.b.c', 'Basic Og=='].map((authorization) => ({ authorization })),
  { 'content-encoding': 'gzip' },
  { range: 'bytes=999999999-' },
  { cookie: 'x'.repeat(20_000) },
);
