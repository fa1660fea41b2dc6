import { Workbox } from "workbox-window";

const CHECK_EVERY_MS = 60 * 60 * 1000;

/**
 * Registers the service worker that keeps the app for use offline. A new release waits until the
 * page is next loaded or the member asks for it, so it never arrives in the middle of a form.
 */
export function watchForRelease(onReady: (takeUp: () => void) => void): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const worker = new Workbox("/sw.js");
  let asked = false;
  let controlled = navigator.serviceWorker.controller !== null;
  const takeUp = (): void => {
    asked = true;
    worker.messageSkipWaiting();
  };
  worker.addEventListener("waiting", ({ wasWaitingBeforeRegister }) => {
    if (!controlled) return;
    // Reloading would drop the one-time code of a sign-in that is finishing.
    if (wasWaitingBeforeRegister && !location.search.includes("code=")) takeUp();
    else onReady(takeUp);
  });
  worker.addEventListener("controlling", () => {
    if (asked) location.reload();
    else if (controlled) onReady(() => location.reload());
    controlled = true;
  });
  // With no link there is nothing to register or update; the next check tries again.
  const ignore = (): void => undefined;
  worker.register().catch(ignore);
  setInterval(() => worker.update().catch(ignore), CHECK_EVERY_MS);
}
