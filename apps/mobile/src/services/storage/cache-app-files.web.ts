/** Lets the web app open and load its remaining parts offline. Only an export has the worker; Metro serves none. */
export function cacheAppFiles(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.info);
}
