import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** After a reload, the previous document holds the lock for a moment. */
const BLOCKED_NOTICE_DELAY_MS = 500;
const RELOAD_COUNT_KEY = 'databaseReloadCount';
const MAX_RELOAD_COUNT = 3;
const RELOAD_DELAY_MS = 700;

/** Resolves when this tab holds the lock, which it keeps until it closes. */
function acquireTabLock(lockName: string, onBlocked: () => void): Promise<void> {
  const timer = setTimeout(onBlocked, BLOCKED_NOTICE_DELAY_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(lockName, () => {
        clearTimeout(timer);
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

/**
 * The previous document's worker can hold the files after its lock is released. expo-sqlite's worker stays unusable
 * after one failed start, so only a reload can retry.
 */
function retryByReloading(error: unknown): Promise<never> {
  const reloadCount = Number(sessionStorage.getItem(RELOAD_COUNT_KEY));
  if (reloadCount >= MAX_RELOAD_COUNT) return Promise.reject(error);
  sessionStorage.setItem(RELOAD_COUNT_KEY, String(reloadCount + 1));
  return new Promise(() => setTimeout(() => location.reload(), reloadCount * RELOAD_DELAY_MS));
}

/** Only one tab can open the SQLite files. */
export async function openConnection(fileName: string, onBlocked: () => void): Promise<SQLiteDatabase> {
  // Without this, the browser may evict records that are not backed up yet when disk space is low.
  void navigator.storage.persist();
  await acquireTabLock(fileName, onBlocked);
  return openDatabaseAsync(fileName)
    .catch(retryByReloading)
    .finally(() => sessionStorage.removeItem(RELOAD_COUNT_KEY));
}
