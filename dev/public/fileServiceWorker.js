// Serves the files of dev/stand-ins/browserFileStore.ts, so that their URIs load in <img> and <video>.

self.addEventListener('install', () => self.skipWaiting());

// A page is uncontrolled on its first load and after a hard reload, and then posts a message.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

async function getStoredFile(url) {
  return (await caches.match(url)) ?? new Response(null, { status: 404 });
}

self.addEventListener('fetch', (event) => {
  const { url } = event.request;
  if (url.startsWith(`${self.location.origin}/preview-files/`)) {
    event.respondWith(getStoredFile(url));
  }
});
