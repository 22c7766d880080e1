import { sql } from 'kysely';

const AIRPORT_NAMES = {
  lga: ['laguardia', 'la guardia'],
  jfk: ['kennedy airport'],
  ewr: ['newark airport', 'newark liberty', 'newark terminal'],
  teb: ['teterboro'],
  hpn: ['westchester airport'],
  bos: ['logan airport'],
  iad: ['dulles'],
  dca: ['reagan airport', 'reagan national'],
  ord: ['ohare'],
  mdw: ['midway airport'],
  atl: ['hartsfield'],
  yyz: ['pearson airport'],
  lhr: ['heathrow'],
  lgw: ['gatwick'],
  stn: ['stansted'],
  ltn: ['luton airport'],
  cdg: ['charles de gaulle', 'roissy'],
  ory: ['orly'],
  ams: ['schiphol'],
  mad: ['barajas'],
  bcn: ['el prat'],
  fco: ['fiumicino'],
  mxp: ['malpensa'],
};

const DAY_MS = 24 * 60 * 60 * 1000;
const RIDES_AT_ONCE = 1000;

const NAMED = Object.entries(AIRPORT_NAMES).flatMap(([code, names]) =>
  names.map((name) => ({ code, parts: name.split(' ') })),
);

/** "O'Hare" is "ohare" as well as "hare", and likewise around a dot or a hyphen. */
function wordsOf({ text }) {
  const folded = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const joined = folded.replace(/['’ʼ`]/g, '');
  return `${folded} ${joined} ${joined.replace(/[.-]/g, '')}`.split(/[^\p{L}\p{N}]+/u);
}

/** The codes that a ride's addresses name and its words lack. The office's own words follow a tab. */
function newCodesOf({ words, data }) {
  const { pickup, stops = [], dropoff } = JSON.parse(data);
  const addresses = [pickup, ...stops, dropoff].filter(Boolean).map(wordsOf);
  const isNamed = ({ parts }) => addresses.some((held) => parts.every((it) => held.includes(it)));
  const codes = new Set(NAMED.filter(isNamed).map(({ code }) => code));
  return [...codes].filter((code) => !new RegExp(` ${code}(\\s|$)`).test(words));
}

async function addCode(db, companyId, word, rides) {
  const numbers = rides.map(({ number }) => number);
  await db
    .updateTable('reservations')
    .set({ words: sql`words || ${` ${word}`}` })
    .where('companyId', '=', companyId)
    .where('number', 'in', numbers)
    .execute();
  const rows = rides.map(({ pickupAt, number }) => ({
    companyId,
    day: Math.floor(Date.parse(pickupAt) / DAY_MS),
    word,
    number,
  }));
  await db
    .insertInto('reservationWords')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const ridesAfter = (db, companyId, number) =>
  db
    .selectFrom('reservations')
    .select(['number', 'pickupAt', 'words', 'data'])
    .where('companyId', '=', companyId)
    .where('number', '>', number)
    .orderBy('number')
    .limit(RIDES_AT_ONCE)
    .execute();

// Search finds an address that names a big airport by that airport's code.
export async function up(db) {
  for (const { id } of await db.selectFrom('companies').select('id').execute()) {
    let rides = await ridesAfter(db, id, 0);
    while (rides.length > 0) {
      const codes = rides.map(newCodesOf);
      for (const code of new Set(codes.flat())) {
        const naming = rides.filter((_, index) => codes[index].includes(code));
        await addCode(db, id, code, naming);
      }
      rides = await ridesAfter(db, id, rides.at(-1).number);
    }
  }
}
