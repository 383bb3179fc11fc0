import { DEFAULT_SETTINGS, SINGLETON_RECORD_ID, type Settings } from '@meal-logging/domain';
import type { QueryExecutor } from '../../database/database.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { ignoreDeletedAccount } from '../auth/lock-user.ts';
import { findRecord } from '../sync/read-records.ts';
import { lockSyncCounter } from '../sync/sync-counter.ts';
import { writeRecords } from '../sync/write-records.ts';

export async function loadSettings(executor: QueryExecutor, userId: string): Promise<Settings> {
  return (await findRecord(executor, userId, 'settings', SINGLETON_RECORD_ID)) ?? DEFAULT_SETTINGS;
}

/** Writes the replicated `settings` record, so that each device shows the email as off after its next sync. */
export async function disableWeeklyEmail(
  { database, now }: Pick<AppDependencies, 'database' | 'now'>,
  userId: string,
): Promise<void> {
  const write = database.transaction(async (transaction) => {
    // Without the lock, this write could undo a device's change to another setting.
    await lockSyncCounter(transaction, userId);
    const settings = await loadSettings(transaction, userId);
    if (!settings.weeklyEmail) return;
    await writeRecords({ database: transaction, now }, userId, 'settings', [
      { ...settings, weeklyEmail: false },
    ]);
  });
  await write.catch(ignoreDeletedAccount);
}
