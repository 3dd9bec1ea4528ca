const BUILT_FILE = /^\/(_expo\/static|assets)\//;

/** Has `public/service-worker.js` keep the built files that this page has loaded or will load. */
export function keepWebsiteOffline(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  navigator.serviceWorker.register("/service-worker.js").catch(() => {});

  const loaded = new Set<string>();
  new PerformanceObserver((entries) => {
    const known = loaded.size;
    for (const { name } of entries.getEntries()) {
      const { pathname } = new URL(name);
      if (BUILT_FILE.test(pathname)) loaded.add(pathname);
    }
    if (loaded.size === known) return;
    const release = document.querySelector("body > script:last-of-type")?.getAttribute("src");
    void navigator.serviceWorker.ready.then(({ active }) =>
      active?.postMessage({ release, files: [...loaded] }),
    );
  }).observe({ type: "resource", buffered: true });
}
