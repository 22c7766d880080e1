// NetInfo misses `online` and `offline` in Chromium, where it listens to `navigator.connection`.
export function onWakeup(handler, isSharedKey) {
  const listening = new AbortController();
  const listen = (event, isWakeup = () => true) =>
    window.addEventListener(event, (details) => isWakeup(details) && handler(), {
      signal: listening.signal,
    });

  listen('online');
  listen('offline');
  listen('visibilitychange', () => !document.hidden);
  listen('storage', ({ key }) => isSharedKey(key));
  return () => listening.abort();
}
