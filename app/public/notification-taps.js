// Runs in the service worker: what a tap on a notification does.

function addressOf({ reservationId, number }) {
  const path = reservationId ? `trip/${reservationId}?number=${number}` : '';
  return new URL(path, self.registration.scope);
}

async function openNotice(notice) {
  // The tab that was last in use comes first.
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(addressOf(notice));
  tab.postMessage({ tapped: notice });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotice(event.notification.data));
});
