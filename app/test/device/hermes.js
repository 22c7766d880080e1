// Hermes has only these parts of Intl. ESLint checks the app's own code; this also checks libraries.
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };

// Without this, Sentry takes the engine for an older one and replaces Promise.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };
