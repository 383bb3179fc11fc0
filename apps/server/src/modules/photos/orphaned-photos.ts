import type { Meal } from '@meal-logging/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { users } from '../../database/schema/auth.ts';
import { orphanedDirectories } from '../../database/schema/photos.ts';
import { records } from '../../database/schema/sync.ts';
import type { AppDependencies } from '../../dependencies.ts';
import type { BackgroundJob } from '../../jobs/job-runner.ts';
import { ignoreDeletedAccount } from '../auth/lock-user.ts';
import { lockSyncCounter, setPhotoBytes } from '../sync/sync-counter.ts';
import { calculatePhotoExpiry, isPhotoReferenced, schedulePhotoExpiry } from './photo-deletions.ts';
import { listPhotoKeys, listPhotoOwnerIds, measurePhotoFile, removeUserPhotoFiles } from './photo-files.ts';

const SCAN_DIRECTORY_JOB = 'scan-photo-directory';
/** A higher number runs later, so the scan delays no other job. */
const SCAN_PRIORITY = 20;

async function loadPhotosByMealId(
  executor: QueryExecutor,
  userId: string,
): Promise<Map<string, Pick<Meal, 'photos'>>> {
  const rows = await executor
    .select({ id: records.id, photos: sql<Meal['photos']>`${records.data} -> 'photos'` })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.type, 'meal'),
        isNotNull(sql`${records.data} -> 'photos' -> 0`),
      ),
    );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Also corrects `photoBytes`, which a crash or a restore can leave different from the files. */
async function expireUnreferencedFiles(
  { config, database, now }: AppDependencies,
  userId: string,
): Promise<void> {
  const keys = await listPhotoKeys(config.PHOTO_DIRECTORY, userId);
  let photoBytes = 0;
  for (const key of keys) photoBytes += await measurePhotoFile(config.PHOTO_DIRECTORY, key);

  await database.transaction(async (transaction) => {
    await lockSyncCounter(transaction, userId);
    await setPhotoBytes(transaction, userId, photoBytes);
    const photosByMealId = await loadPhotosByMealId(transaction, userId);
    for (const key of keys) {
      if (isPhotoReferenced(photosByMealId.get(key.mealId), key.photoId)) continue;
      await schedulePhotoExpiry(transaction, key, now());
    }
  });
}

/** The delay lets an operator notice that the server was started on the wrong database. */
async function expireOrphanedDirectory(
  { config, database, logger, now }: AppDependencies,
  userId: string,
): Promise<void> {
  const [directory] = await database
    .insert(orphanedDirectories)
    .values({ userId, deleteAt: calculatePhotoExpiry(now()) })
    .onConflictDoUpdate({ target: orphanedDirectories.userId, set: { userId } })
    .returning();
  if (directory && directory.deleteAt <= now()) {
    await removeUserPhotoFiles(config.PHOTO_DIRECTORY, userId);
    await database.delete(orphanedDirectories).where(eq(orphanedDirectories.userId, userId));
  } else {
    logger.warn(directory, 'a photo directory has no account and will be deleted');
  }
}

/** Finds the files that the database does not know, as after a restore of a backup that is older than the volume. */
export function createPhotoScanJobs(dependencies: AppDependencies): BackgroundJob[] {
  const { config, database } = dependencies;
  return [
    {
      name: 'scan-photo-volume',
      schedule: '11 4 * * 0',
      async run(_payload, { addJobs }) {
        const knownOrphans = await database.select().from(orphanedDirectories);
        const ownerIds = await listPhotoOwnerIds(config.PHOTO_DIRECTORY);
        const userIds = new Set([...ownerIds, ...knownOrphans.map(({ userId }) => userId)]);
        await addJobs(
          [...userIds].map((userId) => ({
            identifier: SCAN_DIRECTORY_JOB,
            payload: { userId },
            priority: SCAN_PRIORITY,
          })),
        );
      },
    },
    {
      name: SCAN_DIRECTORY_JOB,
      async run(payload) {
        const { userId } = payload as { userId: string };
        const hasAccount = (await database.$count(users, eq(users.id, userId))) > 0;
        if (hasAccount) await expireUnreferencedFiles(dependencies, userId).catch(ignoreDeletedAccount);
        else await expireOrphanedDirectory(dependencies, userId);
      },
    },
  ];
}
