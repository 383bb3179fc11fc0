const LOCK_NAME = 'records-database';
/** After a reload, the previous document holds the lock for a moment. */
const BLOCKED_NOTICE_DELAY_MS = 500;

/** Only one tab can open the SQLite files. Resolves when this tab holds the lock, which it keeps until it closes. */
export function acquireStorage(onBlocked: () => void): Promise<void> {
  // Without this, the browser may evict records that are not backed up yet when disk space is low.
  void navigator.storage.persist();
  const timer = setTimeout(onBlocked, BLOCKED_NOTICE_DELAY_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(timer);
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}
