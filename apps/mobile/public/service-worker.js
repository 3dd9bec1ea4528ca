// Lets the website open without a connection. It keeps the page and its built files, never data.
// The page always comes from the server when that answers, so a new release shows at once.

const CACHE = "website";
const PAGE = "/";
const BUILT_FILE = /^\/(_expo\/static|assets)\//;
const NOT_THE_WEBSITE = /^\/(api|staff)(\/|$)/;
const PATIENCE_MILLIS = 4000;

/** Files first and the page last, so that a kept page never lacks a file. */
async function keep({ release, files }) {
  const page = await fetch(PAGE);
  // A tab that is still open on an earlier release has nothing worth keeping.
  if (!page.ok || !(await page.clone().text()).includes(release)) return;

  const cache = await caches.open(CACHE);
  const kept = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  const keptPage = await (await cache.match(PAGE))?.text();
  await cache.addAll(files.filter((file) => BUILT_FILE.test(file) && !kept.includes(file)));
  await cache.put(PAGE, page);
  if (keptPage?.includes(release)) return;
  for (const file of kept) if (file !== PAGE && !files.includes(file)) await cache.delete(file);
}

const findKept = (request) => caches.match(request, { cacheName: CACHE, ignoreVary: true });

async function openPage(request) {
  const fresh = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MILLIS));
  const answer = await Promise.race([fresh.catch(() => {}), tooSlow]);
  return answer && answer.status < 500 ? answer : ((await findKept(PAGE)) ?? fresh);
}

let keeping = Promise.resolve();

self.addEventListener("install", () => self.skipWaiting());

self.addEventListener("message", (event) => {
  // A failure leaves the earlier files in place, and the next visit tries again.
  keeping = keeping.then(() => keep(event.data)).catch(() => {});
  event.waitUntil(keeping);
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== "GET" || NOT_THE_WEBSITE.test(pathname)) return;
  if (request.mode === "navigate") event.respondWith(openPage(request));
  else if (BUILT_FILE.test(pathname))
    event.respondWith(findKept(request).then((file) => file ?? fetch(request)));
});
