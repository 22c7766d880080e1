import { randomUUID } from 'node:crypto';
import { summariesOf } from '../../rules/notices.js';

/**
 * `log.writeEach` for one act on many rides, of which each driver gets one notice, at its end or
 * where it fails. Customers hear of each ride as usual, or with `quiet` of none. With
 * `series: {lastPickupAt}` they hear of the first, which stands for the rest.
 */
export async function writeLot(log, companyId, items, work, { quiet, series } = {}) {
  const lot = items.length > 1 ? randomUUID() : undefined;
  const entriesByItem = [];

  function marksFor(index) {
    if (!series || !lot) return { lot, quiet };
    const isFirst = entriesByItem.every((entries, at) => at > index || entries.length === 0);
    return isFirst ? { lot, series: { ...series, count: items.length } } : { lot, quiet: true };
  }

  function markedWork(transaction, item, index) {
    entriesByItem[index] = [];
    function append(details) {
      const marks = marksFor(index);
      entriesByItem[index].push(details);
      return transaction.append({ ...details, ...marks });
    }
    return work({ ...transaction, append }, item, index);
  }

  const stored = [];
  try {
    return await log.writeEach(companyId, items, markedWork, stored);
  } finally {
    const summaries = lot ? summariesOf(entriesByItem.slice(0, stored.length).flat()) : [];
    await log.writeEach(companyId, summaries, ({ append }, summary) => append({ ...summary, lot }));
  }
}
