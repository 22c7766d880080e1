import loadSentry from './loadSentry';

let giveDsn;
// Without a DSN this never settles, so Sentry is not loaded and the calls below do nothing.
const sentry = new Promise((resolve) => (giveDsn = resolve)).then(async (dsn) =>
  (await loadSentry()).default(dsn),
);

// A browser that is offline can't fetch Sentry, and the app goes on without it.
const withSentry = (use) => void sentry.then(use, console.warn);

export const startCrashReports = (dsn) => giveDsn(dsn);

export const tagCrashReports = (tags) => withSentry(({ setTags }) => setTags(tags));

export const reportCrash = (error) => withSentry(({ captureException }) => captureException(error));
