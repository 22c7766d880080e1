// Runs in the service worker: keeps the office's script for opening offline, but only on a device
// whose page has opened a cache for it. The build names the script in `self.officeScript`.
const OFFICE_CACHE = 'office';
const officeUrl = new URL(self.officeScript, self.location).href;

const storedOfficeScript = () => caches.match(officeUrl, { ignoreVary: true });

const withOfficeCache = async (work) =>
  (await caches.has(OFFICE_CACHE)) && work(await caches.open(OFFICE_CACHE));

async function storeOfficeScript(cache) {
  if (!(await storedOfficeScript())) await cache.add(officeUrl);
}

async function dropEarlierScripts(cache) {
  for (const { url } of await cache.keys()) if (url !== officeUrl) await cache.delete(url);
}

self.addEventListener('install', (event) => event.waitUntil(withOfficeCache(storeOfficeScript)));

self.addEventListener('activate', (event) => event.waitUntil(withOfficeCache(dropEarlierScripts)));

self.addEventListener('message', (event) => {
  if (event.data === OFFICE_CACHE) event.waitUntil(withOfficeCache(storeOfficeScript));
});

self.addEventListener('fetch', (event) => {
  if (event.request.url === officeUrl)
    event.respondWith(storedOfficeScript().then((stored) => stored ?? fetch(event.request)));
});
