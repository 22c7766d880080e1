const MOST_CALLERS = 10_000;

/**
 * `callers.identify` without its query, for as long as nothing but rides has changed. The caller's
 * `head` may then be behind.
 */
export function createCallerCache({ callers, log, now }, { outsideVersion }) {
  let memory = null;
  log.onCommit((_, written) => {
    if (!written?.page.entries.every(({ reservationId }) => reservationId)) memory = null;
  });

  return async function identifyCached(token) {
    const version = outsideVersion();
    if (memory?.version !== version || memory.byToken.size > MOST_CALLERS)
      memory = { version, byToken: new Map() };
    const { byToken } = memory;
    const known = byToken.get(token);
    if (known?.expiresAt > now()) return known;

    const caller = await callers.identify(token);
    if (!caller.refusal) byToken.set(token, caller);
    return caller;
  };
}
