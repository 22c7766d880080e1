// Runs in the service worker: what a tap on a notification does.
