// Runs in the service worker. The page is kept with the headers that it came with, but its
// Content-Security-Policy follows the server's settings, which can change between releases.

async function renewPageHeaders() {
  const served = await fetch('index.html');
  const page = await served.clone().text();
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const key of await cache.keys('index.html', { ignoreSearch: true })) {
      if ((await (await cache.match(key))?.text()) === page) await cache.put(key, served.clone());
    }
  }
}

self.addEventListener('fetch', (event) => {
  // With no signal, the kept ones stay.
  if (event.request.mode === 'navigate') event.waitUntil(renewPageHeaders().catch(() => {}));
});
