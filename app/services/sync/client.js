import { setupListeners } from '@reduxjs/toolkit/query';
import { dequal } from 'dequal/lite';
import { adoptTimezoneRules } from '../../../rules/time.js';
import { api } from '../../store/api.js';
import { connectionChanged, selectIsOffline } from '../../store/connection.js';
import { createStore } from '../../store/index.js';
import { preferencesChanged, selectPreferences } from '../../store/preferences.js';
import { accountReceived, selectSession, signedOut } from '../../store/session.js';
import { strandedChanged } from '../../store/stranded.js';
import { createAuthorization } from './authorization.js';
import { createPendingSignOut } from './pendingSignOut.js';
import { createHttp } from './http.js';
import { createMemberSync } from './memberSync.js';
import { ignoreFailure, createRecords } from './records.js';
import { createSavedSignIns } from './savedSignIns.js';
import { createStrandedUpdates } from './strandedUpdates.js';

/**
 * One device's store and everything that feeds it. It knows the device only through its
 * arguments, so many clients can run side by side in a test.
 *
 * `storage` is AsyncStorage, `tokens` is `{read, write}` for one secret text, `openSocket(url)`
 * gives a WebSocket, `locate()` a `{lat, lng}` or null, and `languageTagFor(preferences)` a tag.
 * `clock` comes from `createCorrectedClock`, and `largeCache` and `isHandheld` are as in `device/`.
 */
export function createClient({ serverUrl, storage, tokens, adapter, languageTagFor, ...given }) {
  const records = createRecords(storage, given.largeCache);
  const savedSignIns = createSavedSignIns(tokens);
  const store = createStore({ request });
  const preferences = () => selectPreferences(store.getState());
  const device = { ...given, records, languageTag: () => languageTagFor(preferences()) };
  const { clock } = device;
  const send = createHttp({ adapter, languageTag: device.languageTag, clock, onReachability });
  // An earlier sign-in may be to another server, whose silence doesn't make this app offline.
  const sendUnseen = createHttp({ adapter, languageTag: device.languageTag });
  const noticeHandlers = new Set();
  const pendingSignOuts = new Map();
  let current = null;
  let clockWatches = [];

  const stranded = createStrandedUpdates({
    records,
    onChange: (updates) => store.dispatch(strandedChanged(updates)),
    waitsFor(memberId) {
      if (current?.signIn.memberId === memberId) return null;
      const isSending = [...pendingSignOuts.values()].some((it) => it.memberId === memberId);
      return isSending ? 'connection' : 'signIn';
    },
  });

  /** As the member who is signed in, or as a visitor. */
  function request(config) {
    return (
      current?.sync.request(config) ??
      send({ baseURL: serverUrl || preferences().serverUrl, ...config })
    );
  }

  function wake() {
    if (current?.isStarted) current.sync.wake();
    if (current?.isStored) followOtherTabs(current).catch(ignoreFailure);
    for (const pending of pendingSignOuts.values()) pending.wake();
  }

  /** Signing out in one browser tab signs out the rest, with or without a connection. */
  async function followOtherTabs(opened) {
    const stored = await records.read('session');
    if (current === opened && stored?.signIn.id !== opened.signIn.id) await signOut();
  }

  function onReachability(isReachable) {
    if (selectIsOffline(store.getState()) !== isReachable) return;
    store.dispatch(connectionChanged({ requestsFail: !isReachable }));
    if (!isReachable) return;
    setupListeners(store.dispatch, (dispatch, { onOnline }) => dispatch(onOnline()));
    wake();
  }

  const authorize = (signIn, options) =>
    createAuthorization({
      ...options,
      clock,
      baseURL: serverUrl || signIn.serverUrl,
      readRefreshToken: async () =>
        (signIn.refreshToken ??= (await savedSignIns.list()).find(
          ({ id }) => id === signIn.id,
        )?.refreshToken),
    });

  function seeOff(signIn) {
    function onDone() {
      pendingSignOuts.delete(signIn.id);
      savedSignIns.remove(signIn.id).catch(ignoreFailure);
      stranded.refresh();
    }
    const isBack = () => current?.signIn.memberId === signIn.memberId;
    const pending = createPendingSignOut({
      ...device,
      signIn,
      authorize,
      send: sendUnseen,
      isBack,
      onChange: stranded.refresh,
      onDone,
    });
    pendingSignOuts.set(signIn.id, { ...pending, memberId: signIn.memberId });
    pending.wake();
  }

  const storeSession = ({ refreshToken, ...signIn }, { member, company }) =>
    records.write('session', { signIn, member, company }).then(() => true, ignoreFailure);

  async function open(signIn, account, isStored = true) {
    const isCurrent = () => current?.signIn === signIn;

    function onAccount({ member, company }) {
      const held = selectSession(store.getState());
      if (!isCurrent() || dequal([held.member, held.company], [member, company])) return;
      adoptTimezoneRules(company);
      store.dispatch(accountReceived({ member, company }));
      storeSession(signIn, { member, company });
      sync.keepStandingLists();
    }

    const sync = createMemberSync({
      ...device,
      store,
      memberId: signIn.memberId,
      onAccount,
      onNotices: (notices) =>
        notices.length > 0 && noticeHandlers.forEach((handler) => handler(notices)),
      authorization: authorize(signIn, {
        send,
        firstToken: account.accessToken,
        onRenewed: onAccount,
        onRefused: (code) => isCurrent() && signOut(code),
      }),
    });
    const opened = { signIn, sync, isStored, isStarted: false };
    current = opened;
    adoptTimezoneRules(account.company);
    store.dispatch(accountReceived(account));
    await sync.start();
    opened.isStarted = true;
  }

  async function signOut(endedBecause) {
    if (!current) return;
    const { signIn, sync } = current;
    const account = selectSession(store.getState());
    current = null;
    const stopping = sync.stop();
    store.dispatch(signedOut(endedBecause));
    store.dispatch(api.util.resetApiState());
    // Another browser tab may have signed someone else in since.
    const stored = await records.read('session').catch(ignoreFailure);
    if (!stored || stored.signIn.id === signIn.id)
      await records.remove('session').catch(ignoreFailure);
    await stopping.then(records.clearCache).catch(ignoreFailure);
    stranded.noteOwner(account);
    seeOff(signIn);
  }

  async function setPreferences(changes) {
    store.dispatch(preferencesChanged(changes));
    // The socket's notices come in the language of its hello.
    if ('language' in changes) current?.sync.reconnect();
    await records.write('preferences', preferences()).catch(ignoreFailure);
  }

  return {
    store,
    request,
    wake,
    signOut: () => signOut(),
    setPreferences,
    discardUpdatesOf: stranded.discard,
    /** The signed-in member's `{queue, lists}`. */
    sync: () => current?.sync,

    /** Opens the stored sign-in, if there is one, without needing the network. */
    async start() {
      clockWatches = [
        clock.onCorrection((offset) => records.write('clockOffset', offset).catch(ignoreFailure)),
        clock.onJump(wake),
      ];
      clock.setOffset(Number(await records.read('clockOffset').catch(ignoreFailure)) || 0);
      const { notifications, ...saved } =
        (await records.read('preferences').catch(ignoreFailure)) ?? {};
      store.dispatch(preferencesChanged(saved));
      const session = await records.read('session').catch(ignoreFailure);
      // The first release kept one switch for the device.
      if (session && notifications === false)
        await setPreferences({ mutedBy: [session.member.id] });
      if (session) await open(session.signIn, session);
      else {
        store.dispatch(signedOut());
        // The app may have been killed halfway through signing out.
        await records.clearCache().catch(ignoreFailure);
      }
      for (const signIn of await savedSignIns.list().catch(() => [])) {
        if (signIn.id !== current?.signIn.id && !pendingSignOuts.has(signIn.id)) seeOff(signIn);
      }
      stranded.refresh();
    },

    /** Takes the server's answer to a sign-in or to setting up a company. */
    async signIn(grant) {
      await signOut();
      const { refreshToken, member } = grant;
      const signIn = {
        id: device.newId(),
        memberId: member.id,
        serverUrl: preferences().serverUrl,
        refreshToken,
      };
      await savedSignIns.add(signIn).catch(ignoreFailure);
      await open(signIn, grant, Boolean(await storeSession(signIn, grant)));
      stranded.refresh();
    },

    /** Calls `handler(notices)` with other people's notices, which may repeat. Returns how to stop. */
    onNotices(handler) {
      noticeHandlers.add(handler);
      return () => noticeHandlers.delete(handler);
    },

    stop() {
      for (const unwatch of clockWatches) unwatch();
      current?.sync.stop();
      current = null;
      for (const pending of pendingSignOuts.values()) pending.stop();
      pendingSignOuts.clear();
    },
  };
}
