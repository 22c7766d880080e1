import { selectAlerts } from '../../store/alerts';
import { selectMember } from '../../store/session';
import { isInFront, onAppState } from '../../device/foreground';
import { i18n } from '../language';
import { clock } from '../client';
import { createInbox } from './inbox';
import { notifier } from '../../device/notifier';
import { createReceipts } from './receipts';
import { createRegistration } from './registration';

/**
 * One member's notifications on this device. By default this is the local version, which registers
 * a fake token and takes its notices from the feed. Where the server has a push gateway, a phone
 * registers its real token, and notices come both ways.
 */
export default class PushService {
  #store;
  #memberId;
  #registration;
  #inbox;
  #stops;
  #receivers = new Set();
  #inFrontSince = 0;

  constructor(client, memberId) {
    this.#store = client.store;
    this.#memberId = memberId;
    this.#registration = createRegistration(client);
    this.#inbox = createInbox(memberId, (notice) => {
      for (const receiver of this.#receivers) receiver({ ...notice, memberId });
    });
    const receipts = createReceipts(client);
    this.#stops = [
      client.onNotices(receipts.send),
      this.#registration.stop,
      this.#inbox.stop,
      client.onNotices((notices) => this.#inbox.receive(this.#withoutPushed(notices))),
      // An app in front counts a burst for itself.
      notifier.onPush((notice) => {
        if (notice.memberId === memberId && notice.kind !== 'burst') this.fire(notice);
      }),
      onAppState((state) => {
        if (state !== 'active') return;
        this.#inFrontSince = clock.now();
        receipts.send();
        this.refresh();
      }),
    ];
  }

  /** Asks for permission. Resolves with this device's token, or with nothing if it is denied. */
  async register() {
    await notifier.ask((channel) => i18n.t(`notices.channel.${channel}`));
    return this.refresh();
  }

  /** The same without asking, for when the permission or a preference may have changed. */
  refresh() {
    return this.#registration.refresh();
  }

  /** Calls `handler(notice)` once for each notice. Returns how to stop. */
  onReceive(handler) {
    this.#receivers.add(handler);
    return () => this.#receivers.delete(handler);
  }

  /** Calls `handler(notice)` for a tap, also one that launched the app. Returns how to stop. */
  onOpen(handler) {
    return notifier.onTap((notice) => notice.memberId === this.#memberId && handler(notice));
  }

  /** Takes a notice as if it had been pushed. */
  fire(notice) {
    return this.#inbox.receive([notice]);
  }

  stop() {
    this.#receivers.clear();
    for (const stop of this.#stops) stop();
    if (selectMember(this.#store.getState())?.id !== this.#memberId) notifier.forget();
  }

  /** While the app isn't in front, the system shows pushes without telling it. */
  #withoutPushed(notices) {
    if (!selectAlerts(this.#store.getState()).reachesClosedApp) return notices;
    return notices.filter(({ at }) => isInFront() && Date.parse(at) >= this.#inFrontSince);
  }
}
