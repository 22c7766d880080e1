import { HOUR, toInstant } from '../../rules/time.js';

const START = Date.parse('2090-06-20T00:00:00Z');
export const hoursOn = (hours) => toInstant(START + hours * HOUR);
export const numbersOf = (rides) => rides.map(({ number }) => number);

/** The numbers of every match, from all of its pages. */
export async function search(member, q, filters) {
  const { reservations, next } = await member.get(
    `/reservations?${new URLSearchParams({ q, ...filters })}`,
  );
  const later = next ? await search(member, q, { ...filters, after: next }) : [];
  return [...numbersOf(reservations), ...later];
}
