// Serves imported photos from Cache Storage, so that their URIs survive a reload
// as file URIs survive a restart of the phone app.

/* global self, caches */

self.addEventListener('activate', event => {
  event.waitUntil(self.clients.claim());
});

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith('/device-photos/')) {
    event.respondWith(caches.match(event.request));
  }
});
