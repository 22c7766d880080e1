/**
 * The big airports that are known by a name as well as a code. A name that a person or a town also
 * has needs "airport". Stored rides hold these codes, so a new name needs a migration for them.
 */
export const AIRPORT_NAMES = {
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

const NAMED = Object.entries(AIRPORT_NAMES).flatMap(([code, names]) =>
  names.map((name) => ({ code, parts: name.split(' ') })),
);

/** The codes of the airports that the words of one address name. */
export const airportCodesIn = (words) =>
  NAMED.filter(({ parts }) => parts.every((part) => words.includes(part))).map(({ code }) => code);
