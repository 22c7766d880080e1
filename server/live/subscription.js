import { canDrive, isOffice } from '../../rules/access.js';
import { OFFICE } from '../../rules/notices.js';
import { frameOf, frameSince, hasNews, resetFrame } from './frames.js';

export const CLOSE = { signedOut: 4401, badMessage: 4400, serverError: 1011 };

// A socket this far behind is dropped. It loses nothing: it catches up from its cursor.
const MOST_UNSENT_BYTES = 1024 * 1024;
const MOST_HELD_ENTRIES = 5000;

export function sendOrDrop(socket, payload) {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(payload, { binary: false });
}

/** One socket's place in its company's log: first its own catch-up, then the hub's shared pages. */
export class Subscription {
  #services;
  #socket;
  #token;
  #reader;
  #seq;
  // Pages wait here while the socket catches up or its sign-in is checked again.
  #held = [];

  constructor(services, socket, token, reader) {
    this.#services = services;
    this.#socket = socket;
    this.#token = token;
    this.#reader = reader;
  }

  async start(since) {
    const { hub, now } = this.#services;
    const stopListening = hub.listen(this.#reader, (broadcast) => this.#receive(broadcast));
    const expiry = setTimeout(
      () => this.#socket.close(CLOSE.signedOut),
      this.#reader.expiresAt - now(),
    );
    this.#socket.once('close', () => {
      stopListening();
      clearTimeout(expiry);
    });

    let frame = { cursor: since, more: true };
    while (frame.more) {
      if (!(await this.#confirmSignIn())) return;
      ({ frame, seq: this.#seq } = await frameSince(this.#services.db, this.#reader, frame.cursor));
      await new Promise((resolve) => this.#socket.send(JSON.stringify(frame), resolve));
    }
    await this.#release();
  }

  async #confirmSignIn() {
    const caller = await this.#services.callers.identify(this.#token);
    if (caller.member?.role === this.#reader.member.role) Object.assign(this.#reader, caller);
    else this.#socket.close(CLOSE.signedOut);
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #touchesSignIn(broadcast) {
    return broadcast.accounts.has(this.#reader.member.id);
  }

  #receive(broadcast) {
    if (this.#held) {
      this.#held.push(broadcast);
      if (broadcast.page.seq - this.#held[0].page.seq > MOST_HELD_ENTRIES) this.#socket.terminate();
    } else if (this.#touchesSignIn(broadcast)) {
      this.#held = [broadcast];
      this.#release().catch(() => this.#socket.close(CLOSE.serverError));
    } else {
      this.#deliver(broadcast);
    }
  }

  async #release() {
    const { head } = this.#reader;
    for (const broadcast of this.#held) {
      if (this.#touchesSignIn(broadcast) && !(await this.#confirmSignIn())) return;
    }
    // Checking the sign-in must not hide a new epoch from #deliver.
    this.#reader.head = head;
    for (const broadcast of this.#held) this.#deliver(broadcast);
    this.#held = null;
  }

  #deliver(broadcast) {
    const { page, company, head, encodedFrames } = broadcast;
    const after = this.#seq;
    if (page.seq <= after) return;
    this.#seq = page.seq;

    const reader = this.#reader;
    const { member, locale } = reader;
    const isNewEpoch = head.epoch !== reader.head.epoch;
    reader.company = company;
    reader.head = head;
    if (isNewEpoch) return sendOrDrop(this.#socket, JSON.stringify(resetFrame(reader)));

    const isNamed = broadcast.drivers.has(member.id) || this.#touchesSignIn(broadcast);
    if (!isOffice(member) && !isNamed && !broadcast.isForEveryone) return;

    // Everyone in the office who doesn't drive gets the same bytes.
    const key = `${canDrive(member) || isNamed ? member.id : OFFICE} ${locale.tag} ${after}`;
    if (!encodedFrames.has(key)) {
      const frame = frameOf(page, after, reader);
      encodedFrames.set(key, hasNews(frame) && Buffer.from(JSON.stringify(frame)));
    }
    if (encodedFrames.get(key)) sendOrDrop(this.#socket, encodedFrames.get(key));
  }
}
