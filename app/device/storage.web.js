/** A browser that is short of room may otherwise clear the taps that are waiting to be sent. */
export function askToKeepStorage() {
  navigator.storage?.persist?.().catch(() => {});
}
