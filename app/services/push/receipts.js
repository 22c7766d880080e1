import { isForDriver } from '../../../rules/notices';
import { LIMITS } from '../../../rules/limits';
import { isInUse } from '../../device/foreground';

/** Tells the server which notices reached a driver who is looking, so that it needn't text them. */
export function createReceipts({ request }) {
  const unsent = [];

  function send(notices = []) {
    unsent.push(...notices.filter(isForDriver).map(({ id }) => id));
    if (unsent.length === 0 || !isInUse()) return;
    const ids = unsent.splice(0).slice(-LIMITS.receipts);
    // One that fails costs only a message too many.
    request({ method: 'POST', url: '/notices/taken', data: { ids } }).catch(() => {});
  }
  return { send };
}
