// The app needs a date format to start, and a page's first one takes a slow phone 0.1 s.
// This spends that time while the app is still downloading.
new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
