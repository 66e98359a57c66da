/** Has the browser keep the whole build, through the worker that scripts/serviceWorker.js generates. */
export function keepForOffline(): void {
  // Plain HTTP, other than on localhost, has no service workers.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
