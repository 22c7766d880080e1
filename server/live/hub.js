import { OFFICE } from '../../rules/ride/fields.js';
import { SECOND } from '../../rules/time.js';
import { companyFrom } from '../rows/companies.js';
import { prepared } from '../db/prepared.js';
import { readPage } from '../log/pages.js';
import { audienceOf } from './cursor.js';
import { shared } from './sharedPages.js';

const selectCompany = prepared((db, $) =>
  db.selectFrom('companies').selectAll().where('id', '=', $.companyId),
);

/** Hands a page to the office and the members it names, so that a tap costs other drivers nothing. */
function handRound(channel, read, row) {
  const page = shared(read);
  const broadcast = {
    page,
    after: channel.seq,
    accounts: new Set(page.entries.map(({ memberId }) => memberId)),
    company: companyFrom(row),
    head: { epoch: row.epoch, seq: page.seq },
  };
  channel.seq = page.seq;

  const isForEveryone = page.entries.some(({ kind }) => kind === 'company');
  for (const audience of isForEveryone ? channel.audiences.keys() : [OFFICE, ...page.named]) {
    channel.audiences.get(audience)?.forEach((listener) => listener(broadcast));
  }
}

/** Whether a commit's own page is what a read would give. A change to the team can alter any ride. */
const isNextPage = (channel, { companyRow, page }) =>
  companyRow.seq === channel.seq &&
  page.seq > channel.seq &&
  page.entries.every(({ reservationId }) => page.rides.has(reservationId));

/** Follows the log of each company that has a socket on this server, and hands its pages round. */
export function createHub({ db, log, logger }) {
  const channels = new Map();

  async function relay(companyId, channel, written) {
    if (written && isNextPage(channel, written))
      return handRound(channel, written.page, written.companyRow);

    const [row] = await selectCompany(db, { companyId });
    while (channel.seq < row.seq) {
      handRound(channel, await readPage(db, { companyId, after: channel.seq, upTo: row.seq }), row);
    }
  }

  async function wake(companyId, written) {
    const channel = channels.get(companyId);
    if (!channel) return;
    channel.isStale = true;
    if (channel.isReading) return;

    channel.isReading = true;
    while (channel.isStale) {
      channel.isStale = false;
      await relay(companyId, channel, written).catch((err) =>
        logger.error({ err }, 'Could not read the log'),
      );
    }
    channel.isReading = false;
  }

  log.onCommit(wake);
  const timer = setInterval(() => channels.forEach((_, companyId) => wake(companyId)), SECOND);

  return {
    /**
     * Calls `listener(broadcast)` with each page after `reached()` that may concern the caller,
     * until `stop()`.
     */
    listen({ member, company, head }, listener) {
      if (!channels.has(company.id))
        channels.set(company.id, { seq: head.seq, audiences: new Map() });
      const channel = channels.get(company.id);
      const audience = audienceOf(member);
      const listeners = channel.audiences.get(audience) ?? new Set();
      channel.audiences.set(audience, listeners.add(listener));
      return {
        reached: () => channel.seq,
        stop() {
          listeners.delete(listener);
          if (listeners.size === 0) channel.audiences.delete(audience);
          if (channel.audiences.size === 0) channels.delete(company.id);
        },
      };
    },
    close: () => clearInterval(timer),
  };
}
