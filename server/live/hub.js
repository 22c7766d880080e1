import { SECOND } from '../../rules/time.js';
import { companyFrom } from '../company/companies.js';
import { prepared } from '../db/prepared.js';
import { readPage } from '../log/pages.js';

const selectCompany = prepared((db, $) =>
  db.selectFrom('companies').selectAll().where('id', '=', $.companyId),
);

/** The members that a page names, so that a tap doesn't cost a look from every driver's socket. */
function broadcastOf(page, row) {
  const drivers = new Set();
  const accounts = new Set();
  for (const entry of page.entries) {
    drivers.add(entry.driverBefore).add(entry.driverAfter);
    accounts.add(entry.memberId);
  }
  return {
    page,
    drivers,
    accounts,
    isForEveryone: page.entries.some(({ kind }) => kind === 'company'),
    company: companyFrom(row),
    head: { epoch: row.epoch, seq: page.seq },
    encodedFrames: new Map(),
  };
}

/** Follows the log of each company that has a socket on this server, and hands its pages round. */
export function createHub({ db, log, logger }) {
  const channels = new Map();

  async function relay(companyId, channel) {
    const [row] = await selectCompany(db, { companyId });
    while (channel.seq < row.seq) {
      const page = await readPage(db, { companyId, after: channel.seq, upTo: row.seq });
      channel.seq = page.seq;
      const broadcast = broadcastOf(page, row);
      for (const listener of channel.listeners) listener(broadcast);
    }
  }

  async function wake(companyId) {
    const channel = channels.get(companyId);
    if (!channel) return;
    channel.isStale = true;
    if (channel.isReading) return;

    channel.isReading = true;
    while (channel.isStale) {
      channel.isStale = false;
      await relay(companyId, channel).catch((err) =>
        logger.error({ err }, 'Could not read the log'),
      );
    }
    channel.isReading = false;
  }

  log.onCommit(wake);
  const timer = setInterval(() => [...channels.keys()].forEach(wake), SECOND);

  return {
    /** Calls `listener(broadcast)` with each later page of the caller's company. Returns how to stop. */
    listen({ company, head }, listener) {
      if (!channels.has(company.id))
        channels.set(company.id, { seq: head.seq, listeners: new Set() });
      const { listeners } = channels.get(company.id);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) channels.delete(company.id);
      };
    },
    close: () => clearInterval(timer),
  };
}
