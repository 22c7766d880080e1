// The office's screens are one script, which a driver's phone never fetches. It must stay one:
// whatever two such scripts share is moved into the app's first load.
import { useSyncExternalStore } from 'react';
import Loading from '../components/Loading';
import { reloadIfReplaced } from '../device/releases.web';
import { createRetry, systemClock } from '../services/sync/timing';

const listeners = new Set();
const retry = createRetry(systemClock, load);
let script = {};
let isAskedFor = false;

async function load() {
  try {
    script = { parts: await import('./office/officeScript') };
  } catch {
    script = { error: { code: 'unreachable' } };
    // A server that was upgraded no longer has this release's script.
    reloadIfReplaced();
    retry.schedule();
  }
  for (const listener of listeners) listener();
}

function subscribe(listener) {
  if (!isAskedFor) load();
  isAskedFor = true;
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** One of the components that `officeScript` exports, by name. */
export default function officePart(name) {
  return function OfficePart(props) {
    const { parts, error } = useSyncExternalStore(subscribe, () => script);
    if (!parts) return <Loading error={error} />;
    const Part = parts[name];
    return <Part {...props} />;
  };
}
