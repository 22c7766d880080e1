import { burstText } from '../../../locales/noticeText';
import { isRoutine, paceNotices } from '../../../rules/notices';
import { i18n } from '../language';
import { changeShown } from '../../device/shownNotices';

const MOST_REMEMBERED = 1000;
// A big fleet's status notices come many times a second, and each round goes to storage.
const ROUTINE_EVERY_MS = 500;

/**
 * Calls `onNotice` once for each notice, however many ways it arrives and in however many tabs,
 * with a count in place of a burst of status notices.
 */
export function createInbox(memberId, onNotice) {
  const summaryTimers = new Map();
  const waiting = [];
  let nextRound = null;

  function receive(notices) {
    waiting.push(...notices);
    if (notices.every(isRoutine)) nextRound ??= setTimeout(takeWaiting, ROUTINE_EVERY_MS);
    else return takeWaiting();
  }

  async function takeWaiting() {
    const notices = waiting.splice(0);
    clearTimeout(nextRound);
    nextRound = null;
    let paced;
    await changeShown((record) => {
      const { ids = [], burst } = record?.memberId === memberId ? record : {};
      const known = new Set(ids);
      const fresh = notices.filter(({ id }) => !known.has(id) && known.add(id));
      paced = paceNotices(fresh, burst, Date.now());
      return { memberId, ids: [...known].slice(-MOST_REMEMBERED), burst: paced.burst };
    });
    for (const notice of paced.passed) onNotice(notice);
    if (paced.summary) summarize(paced);
  }

  function summarize({ summary, burst }) {
    clearTimeout(summaryTimers.get(summary.id));
    const timer = setTimeout(() => {
      summaryTimers.delete(summary.id);
      receive([{ ...summary, ...burstText(summary, i18n.t) }]);
    }, burst.endsAt - Date.now());
    summaryTimers.set(summary.id, timer);
  }

  return {
    receive,
    stop: () => [nextRound, ...summaryTimers.values()].forEach((timer) => clearTimeout(timer)),
  };
}
