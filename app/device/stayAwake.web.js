import { useEffect, useState } from 'react';
import { useIsInForeground } from './foreground';

/** Before iOS 18.4, a home-screen app is granted a lock that does nothing (WebKit bug 254545). */
function isLockIgnored() {
  const [, major, minor] = /(?:OS |Version\/)(\d+)[._](\d+)/.exec(navigator.userAgent) ?? [];
  return navigator.standalone && major * 100 + Number(minor) < 1804;
}

const canLock = () => Boolean(navigator.wakeLock) && !isLockIgnored();

/**
 * Keeps the screen on while the caller is mounted. `state` is `needsTouch` where Safari wants
 * `askAgain` to come from one, and `refused` over plain HTTP or on a low battery.
 */
export function useStayAwake() {
  const isInForeground = useIsInForeground();
  const [asks, setAsks] = useState(0);
  const [state, setState] = useState(canLock() ? 'asking' : 'refused');

  useEffect(() => {
    // A browser drops the lock in the background.
    if (!isInForeground || !canLock()) return undefined;
    let isWanted = true;
    const report = (outcome) => isWanted && !document.hidden && setState(outcome);
    const followsTouch = asks > 0 || navigator.userActivation?.isActive;
    const locking = navigator.wakeLock.request('screen');
    locking.then(
      (lock) => {
        report('held');
        lock.onrelease = () => report('needsTouch');
      },
      () => report(followsTouch ? 'refused' : 'needsTouch'),
    );
    return () => {
      isWanted = false;
      locking.then((lock) => lock.release()).catch(() => {});
    };
  }, [isInForeground, asks]);

  return { state, askAgain: () => setAsks(asks + 1) };
}
