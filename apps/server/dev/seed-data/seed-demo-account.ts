import assert from 'node:assert/strict';
import { getRecordKeys, type RecordDataByType, type RecordType } from '@meal-logging/domain';
import { and, eq } from 'drizzle-orm';
import { users } from '../../src/database/schema/auth.ts';
import { records } from '../../src/database/schema/sync.ts';
import type { AppDependencies } from '../../src/dependencies.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { listRecords } from '../../src/modules/sync/read-records.ts';
import { writeRecords } from '../../src/modules/sync/write-records.ts';
import { generateDiary, generateRewards } from './generate-diary.ts';
import type { DiaryOptions } from './generate-meals.ts';

type SeedDependencies = Pick<AppDependencies, 'database' | 'now'>;

export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'demo-food-diary' };
/** About three months. */
const DEMO_MEAL_COUNT = 310;

/** Resets a changed password, so that the printed one always works. */
async function upsertDemoUser({ database, now }: SeedDependencies, timezone: string): Promise<string> {
  const passwordHash = await hashPassword(DEMO_CREDENTIALS.password);
  const [user] = await database
    .insert(users)
    .values({ email: DEMO_CREDENTIALS.email, passwordHash, timezone, createdAt: now() })
    .onConflictDoUpdate({ target: users.email, set: { passwordHash } })
    .returning({ id: users.id });
  assert(user);
  return user.id;
}

/** A later run adds the days since the last one, and keeps edits and deletions. Returns the number of added meals. */
export async function seedDemoAccount(
  dependencies: SeedDependencies,
  options: Pick<DiaryOptions, 'timezone' | 'catalog'>,
): Promise<number> {
  const { database } = dependencies;
  const now = dependencies.now();
  const userId = await upsertDemoUser(dependencies, options.timezone);
  const diary = generateDiary({ ...options, now, mealCount: DEMO_MEAL_COUNT });

  async function addRecords<Type extends RecordType>(
    type: Type,
    values: RecordDataByType[Type][],
  ): Promise<number> {
    const rows = await database
      .select({ id: records.id })
      .from(records)
      .where(and(eq(records.userId, userId), eq(records.type, type)));
    const storedIds = new Set(rows.map((row) => row.id));
    const newValues = values.filter((value) => !storedIds.has(getRecordKeys(type, value).id));
    await writeRecords(dependencies, userId, type, newValues);
    return newValues.length;
  }

  // The dates of goals and streaks depend on `now`, so their ids alone would not prevent duplicates.
  if ((await listRecords(database, userId, 'goal')).length === 0) await addRecords('goal', diary.goal);
  await addRecords('reward', generateRewards(diary.meal, await listRecords(database, userId, 'reward'), now));
  await addRecords('firstLog', diary.firstLog);
  await addRecords('weight', diary.weight);
  return addRecords('meal', diary.meal);
}
