import { captureException, init, setTags } from '@sentry/react-native';

// An error's message can quote whatever was typed, so only the engine's own phrases are kept.
const ENGINE_PHRASE =
  /Cannot (read|set) propert(y|ies)|is not (a function|an object|defined|iterable)|Maximum (call stack size|update depth) exceeded|Minified React error #\d+/;

// Sentry also takes the page's address, and the later lines of a message, for frames.
const isCode = ({ filename }) => /\.(js|bundle|jsbundle|java|kt)$/.test(filename);

const withoutText = ({ value, stacktrace, ...exception }) => ({
  ...exception,
  value: ENGINE_PHRASE.exec(value)?.[0] ?? 'Message withheld',
  stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCode) },
});

const withoutPersonalData = ({ breadcrumbs, extra, message, request, exception, ...event }) => ({
  ...event,
  request: { headers: { 'User-Agent': request?.headers?.['User-Agent'] } },
  exception: { values: exception?.values?.map(withoutText) },
});

export default function startSentry(dsn) {
  init({
    dsn,
    beforeSend: withoutPersonalData,
    // Breadcrumbs list requests, with the addresses being looked up. A native crash skips
    // `beforeSend`, so they must not be collected at all.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
  return { captureException, setTags };
}
