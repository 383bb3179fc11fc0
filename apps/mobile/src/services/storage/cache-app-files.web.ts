/** Lets the web app open and load its remaining parts offline. Only an export has the worker; Metro serves none. */
export function cacheAppFiles(): void {
  if (process.env.NODE_ENV !== 'production') return;
  navigator.serviceWorker?.register('/service-worker.js').catch(console.info);
}
