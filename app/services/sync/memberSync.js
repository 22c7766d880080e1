import { dequal } from 'dequal/lite';
import { isOffice } from '../../../rules/access.js';
import { lostTripsOf } from '../../../rules/ride/formerDrivers.js';
import { dayOf, SECOND } from '../../../rules/time.js';
import { api } from '../../store/api.js';
import { connectionChanged, selectIsOffline } from '../../store/connection.js';
import { queueChanged } from '../../store/queue.js';
import {
  doubtedRidesDropped,
  lossesRestored,
  ridesReceived,
  selectServerRides,
} from '../../store/rides.js';
import { selectCompany, selectMember } from '../../store/session.js';
import { createFeed } from './feed.js';
import { createLists } from './lists.js';
import { createQueue } from './queue.js';
import { createRideCache } from './rideCache.js';
import { createRideCopies } from './rideCopies.js';
import { standingQueries } from './standingLists.js';
import { createRetry, every } from './timing.js';

const MIDNIGHT_CHECK_MS = 30 * SECOND;

/**
 * Keeps the store in step with the server for one sign-in: its feed, lists, queue and cache.
 * Once stopped it dispatches nothing, so a slow reply can't reach the next member's screens.
 */
export function createMemberSync({
  store,
  memberId,
  authorization,
  onAccount,
  onNotices,
  ...device
}) {
  const { clock } = device;
  const { request } = authorization;
  const select = (selector) => selector(store.getState());
  const today = () => dayOf(clock.now(), select(selectCompany).timezone);
  let isStopped = false;
  const dispatch = (action) => isStopped || store.dispatch(action);

  const cache = createRideCache({ ...device, memberId, store });
  const copies = createRideCopies({ ...device, store, request, cursor: () => feed.cursor() });

  const lists = createLists({
    request,
    fetchChanged: copies.fetchPage,
    dispatch,
    clock,
    onRides: receive,
    onReloaded() {
      dispatch(doubtedRidesDropped());
      cache.saveAll();
      copies.save();
    },
  });

  const feed = createFeed({
    ...device,
    authorization,
    isOffline: () => select(selectIsOffline),
    // Compressing costs the server memory for each socket, and a driver gets little anyway.
    savesData: () => isOffice(select(selectMember)) && device.isHandheld(),
    onLive: (socketIsLive) => dispatch(connectionChanged({ socketIsLive })),
    onNewLog() {
      lists.reload({ newLog: true });
      refetch.account();
      refetch.team();
    },
    onFrame(frame) {
      receive(frame);
      for (const subject of frame.refetch ?? []) refetch[subject]?.();
      onNotices(frame.notices.filter(({ byMemberId }) => byMemberId !== memberId));
    },
  });

  const queue = createQueue({
    ...device,
    memberId,
    onChange: (change) => dispatch(queueChanged(change)),
    // Sending again is harmless, and gets a current copy of the ride.
    request: async function sendQueued(config) {
      if (!(await changeRide(config)).isCurrent) await sendQueued(config);
    },
  });

  const accountRetry = createRetry(clock, () => refetch.account());
  const refetch = {
    account: () =>
      request({ url: '/me' }).then(onAccount, () => isStopped || accountRetry.schedule()),
    team: () => dispatch(api.util.invalidateTags(['team'])),
    rides: () => lists.reload({ newLog: false }),
  };

  /** Resolves once the member's own trips are cached, so that a sent tap can leave the queue. */
  async function receive({ reservations = [], removed = [], lostTrips }) {
    if (isStopped || reservations.length + removed.length === 0) return;
    const held = select(selectServerRides);
    const hasOwn = [...reservations, ...removed].some(
      ({ id, driverId }) => driverId === memberId || held.get(id)?.driverId === memberId,
    );
    // A whole ride says who has lost it, and a bare removal doesn't.
    if (removed.length === 0) lostTrips = lostTripsOf(reservations, memberId);
    dispatch(ridesReceived({ reservations, removed, lostTrips }));
    if (isOffice(select(selectMember))) cache.saveOthersSoon();
    if (hasOwn) await cache.saveOwn();
  }

  async function changeRide(config) {
    const askedIn = lists.generation();
    const ride = await request(config);
    const isCurrent = askedIn === lists.generation();
    const removal = { removed: [ride], lostTrips: ride.lostTrips };
    if (isCurrent)
      await receive(ride.removed ? removal : { reservations: ride.reservations ?? [ride] });
    return { ride, isCurrent };
  }

  let standing = { queries: [], watches: [] };

  /** Follows the company's midnight and the member's role. Reloading also sheds earlier days. */
  function keepStandingLists() {
    const queries = standingQueries(select(selectMember), today());
    if (dequal(queries, standing.queries)) return;
    const { watches } = standing;
    standing = { queries, watches: queries.map(lists.watch) };
    for (const unwatch of watches) unwatch();
    refetch.rides();
  }
  const stopMidnightCheck = every(clock, MIDNIGHT_CHECK_MS, keepStandingLists);

  return {
    queue,
    lists,
    keepStandingLists,
    reconnect: feed.connect,
    /** With `returnsRide`, the ride or `reservations` in the answer go into the store. */
    request: async (config) =>
      config.returnsRide ? (await changeRide(config)).ride : request(config),

    /** Resolves once what the device has stored is on the screen. */
    async start() {
      const { reservations, losses } = await cache.read();
      await queue.wake();
      if (isStopped) return;
      dispatch(lossesRestored(losses));
      dispatch(ridesReceived({ reservations }));
      keepStandingLists();
      feed.connect();
    },
    wake() {
      keepStandingLists();
      queue.wake();
      feed.wake();
      lists.wake();
    },
    stop() {
      isStopped = true;
      stopMidnightCheck();
      accountRetry.reset();
      queue.stop();
      feed.stop();
      lists.stop();
      return Promise.all([cache.stop(), copies.stop()]);
    },
  };
}
