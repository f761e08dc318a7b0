// Keeps one build's own files, so that the web app opens while its server is unreachable.
// It never touches /api: the app caches data itself, for each member.

const PATIENCE_MS = 4000;

/** Their names hold a hash of their content, so a kept copy is never stale. */
function isBuildFile(address) {
  const { origin, pathname } = new URL(address);
  return origin === self.location.origin && /^\/(_expo\/static|assets)\//.test(pathname);
}

async function keepFiles(entry, files) {
  const cache = await caches.open(entry);
  for (const file of files.filter(isBuildFile)) {
    if (!(await cache.match(file, { ignoreVary: true }))) await cache.add(file);
  }
  return cache;
}

/** Older builds go only once this one is whole. */
async function keepBuild({ entry, files }) {
  const cache = await keepFiles(entry, files);
  const page = await fetch('/');
  // The server may have been upgraded since this tab loaded.
  if (!(await page.clone().text()).includes(entry)) return;
  await cache.put('/', page);
  for (const name of await caches.keys()) {
    if (name !== entry) await caches.delete(name);
  }
}

async function openPage(request) {
  const kept = await caches.match('/', { ignoreVary: true });
  if (!kept) return fetch(request);
  // A proxy answers 502 for a server that is down, and a poor signal answers nothing at all.
  return Promise.race([
    fetch(request).then(
      (response) => (response.status >= 500 ? kept : response),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept)),
  ]);
}

async function openFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => {
  // Chrome compiles a script whole, for all later starts, only if it is kept during this event.
  const entry = new URL(self.location).searchParams.get('entry');
  event.waitUntil(keepFiles(entry, [new URL(entry, self.location).href]));
  self.skipWaiting();
});
self.addEventListener('message', (event) => event.waitUntil(keepBuild(event.data)));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || new URL(request.url).pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (isBuildFile(request.url)) event.respondWith(openFile(request));
});
