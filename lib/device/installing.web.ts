import { MINUTE_MS } from "@/shared/rules/calendar";

/** Installing downloads the rest of the app, so the first screen goes first. */
const HEAD_START_MS = 2000;
/** Longer than fetching a sign-in code or pausing over a note takes. */
const ABANDONED_MS = 30 * MINUTE_MS;

/** Keeps the app in the browser for starts with no network. A new release takes over once no one is using the page. */
export function installForOffline(): void {
  // Plain HTTP has service workers on loopback only.
  if (!("serviceWorker" in navigator)) return;
  const workers = navigator.serviceWorker;
  let isInstalled = workers.controller !== null;
  let isOutdated = false;
  let usedAt = -Infinity;

  function renew(): void {
    if (isOutdated && Date.now() - usedAt > ABANDONED_MS) location.reload();
  }
  function lookForRelease(): void {
    workers
      .register("/service-worker.js")
      .then((registration) => registration.update())
      .catch(() => undefined);
  }

  for (const use of ["pointerdown", "keydown"]) addEventListener(use, () => (usedAt = Date.now()), true);
  workers.addEventListener("controllerchange", () => {
    isOutdated = isInstalled;
    isInstalled = true;
    renew();
  });
  document.addEventListener("visibilitychange", () => {
    if (document.hidden) return;
    renew();
    lookForRelease();
  });
  // The old release's code that was not yet loaded has gone from the server.
  addEventListener("vite:preloadError", () => isOutdated && location.reload());
  setTimeout(lookForRelease, isInstalled ? 0 : HEAD_START_MS);
}
