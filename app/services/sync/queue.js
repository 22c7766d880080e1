import { isKnownKind, QUEUED_KINDS } from '../../../rules/ride/queued.js';
import { SECOND, toInstant } from '../../../rules/time.js';
import { isFinalRefusal } from './http.js';
import { createStoredList } from './storedList.js';
import { createRetry } from './timing.js';

const LOCATION_WAIT_MS = 2 * SECOND;

/** The oldest, except that nothing waits for other trips' "seen" marks, of which a series makes hundreds. */
function nextOf(items) {
  const { reservationId } = items.find(({ type }) => type !== 'seen') ?? items[0] ?? {};
  return items.find((item) => item.reservationId === reservationId);
}

/**
 * One member's taps, stops, costs, reports and "seen" marks: stored first, then sent one at a time, in order,
 * until the server has accepted or refused each. An item of an unknown kind is left where it is.
 */
export function createQueue({
  memberId,
  records,
  clock,
  newId,
  locate,
  request,
  onChange,
  onEmpty,
}) {
  const storedList = (name) =>
    createStoredList({
      records,
      clock,
      prefix: `${name}/${memberId}/`,
      isListed: isKnownKind,
      onChange: (items) => onChange?.({ [name]: items }),
    });
  const waiting = storedList('waiting');
  const refused = storedList('refused');
  const retry = createRetry(clock, flush);
  let isSending = false;
  let hasNews = false;
  let isStopped = false;

  async function send(item) {
    const { type, reservationId } = item;
    try {
      await request({
        method: 'POST',
        url: `/reservations/${reservationId}/${type}`,
        data: QUEUED_KINDS[type].bodyOf(item),
      });
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      if (type !== 'seen')
        await refused.add({ ...item, message: error.message, passedOn: error.passedOn });
    }
    // After a stop nobody took in the answer, so whoever goes on must ask again.
    if (!isStopped) await waiting.remove(item.id);
  }

  // Another tab, or this member's earlier sign-in, may be working on the same lists.
  const readLists = () => Promise.all([waiting.list(), refused.list()]);

  // The tab that is looking for the position may have been closed, so the wait ends by itself.
  const awaitsLocation = ({ isLocating, at }) =>
    isLocating && Math.abs(clock.now() - Date.parse(at)) < LOCATION_WAIT_MS;

  async function sendAll() {
    while (!isStopped) {
      const [items] = await readLists();
      const item = nextOf(items);
      if (!item) return onEmpty?.();
      if (awaitsLocation(item)) return retry.schedule();
      await send(item);
      retry.reset();
    }
  }

  async function flush() {
    hasNews = true;
    if (isSending) return;
    isSending = true;
    while (hasNews && !isStopped) {
      hasNews = false;
      await sendAll().catch(() => isStopped || retry.schedule());
    }
    isSending = false;
  }

  const positionNow = () =>
    new Promise((resolve) => {
      const cancel = clock.after(LOCATION_WAIT_MS, () => resolve(null));
      locate()
        .catch(() => null)
        .then(resolve)
        .then(cancel);
    });

  async function addLocation(id) {
    await waiting.amend(id, { location: await positionNow(), isLocating: false });
    flush();
  }

  const itemFor = (type, ride, details, id = newId()) => ({
    id,
    type,
    memberId,
    reservationId: ride.id,
    number: ride.number,
    at: toInstant(clock.now()),
    ...details,
  });

  /** Resolves once the items are stored and shown. */
  async function addAll(items) {
    await waiting.add(...items);
    flush();
  }

  const add = (...parts) => addAll([itemFor(...parts)]);

  const seenMarkFor = (trip) =>
    itemFor('seen', trip, { version: trip.version, ...(trip.isLost && { lost: true }) });

  return {
    async tap(ride, newStatus) {
      const id = newId();
      await add('status', ride, { newStatus, location: null, isLocating: true }, id);
      addLocation(id);
    },
    report: (ride, { kind, note, minutes }) =>
      add('report', ride, { kind, note, ...(minutes && { minutes }) }),
    tickStop: (ride, index, reached = true) =>
      add('stops', ride, { index, text: ride.stops[index].text, reached }),
    addCost: (ride, { kind, amount, currency, note }) =>
      add('costs', ride, { kind, amount, currency, note }),
    markSeen: (...trips) => addAll(trips.map(seenMarkFor)),
    dismissRefusal: refused.remove,

    /** Resolves once what is stored is shown, and tries to send it now. */
    async wake() {
      await readLists();
      flush();
    },
    stop() {
      isStopped = true;
      retry.reset();
    },
  };
}
