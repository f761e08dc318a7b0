let started = false;

async function handOverFiles(): Promise<void> {
  const entry = document.querySelector('body > script[src*="/index-"]')?.getAttribute('src');
  if (!entry) return;
  // The address names the build, so that each build installs the worker anew.
  await navigator.serviceWorker.register(`/service-worker.js?entry=${encodeURIComponent(entry)}`);
  const { active } = await navigator.serviceWorker.ready;
  // Fonts, languages and most screens load after the page does.
  new PerformanceObserver((loaded) => {
    const files = loaded
      .getEntries()
      .map(({ name }) => name)
      .filter((name) => !name.startsWith(`${location.origin}/api/`));
    if (files.length > 0)
      active?.postMessage({ entry, files: [new URL(entry, location.href).href, ...files] });
  }).observe({ type: 'resource', buffered: true });
}

/** Lets the page open again without its server. Browsers allow this on https and localhost only. */
export function keepAppFiles(): void {
  if (started || __DEV__ || !('serviceWorker' in navigator)) return;
  started = true;
  // A private window may refuse; the app then needs its server to open.
  handOverFiles().catch(() => undefined);
}
