import { addLocalDays, type LocalDate } from '@meal-logging/domain';
import { and, between, eq, exists, gt, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { users } from '../../database/schema/auth.ts';
import { records } from '../../database/schema/sync.ts';
import { weeklySummaries } from '../../database/schema/weekly-summary.ts';
import { getDueWeek } from './due-week.ts';

export const SEND_JOB_NAME = 'send-weekly-summary';

export interface SendJobPayload {
  userId: string;
  weekStart: LocalDate;
}

/** A higher number runs later than the default of 0, so Monday's backlog delays no other job. */
const SEND_JOB_PRIORITY = 10;
/** Keeps each statement far below the query timeout, however many users a time zone has. */
const BATCH_SIZE = 200;

/**
 * One statement claims the week and enqueues its job, so a crash does both or neither. Of two concurrent runs, the
 * second waits for the first's row lock and then claims nothing. Returns the highest claimed user id, if any.
 */
async function enqueueBatch(
  database: Database,
  timezone: string,
  now: Date,
  afterUserId: string | undefined,
): Promise<string | undefined> {
  const { weekStart, dueAt } = getDueWeek(now, timezone);
  const isEarlierWeek = lt(weeklySummaries.weekStart, weekStart);
  const dueRows = database
    .select({
      userId: users.id,
      weekStart: sql`${weekStart}::date`.as('week_start'),
      sentAt: sql`null::timestamptz`.as('sent_at'),
    })
    .from(users)
    .leftJoin(weeklySummaries, eq(weeklySummaries.userId, users.id))
    .where(
      and(
        afterUserId ? gt(users.id, afterUserId) : undefined,
        eq(users.timezone, timezone),
        lt(users.createdAt, dueAt),
        or(isNull(weeklySummaries.userId), isEarlierWeek),
      ),
    )
    // Concurrent runs must lock rows in the same order.
    .orderBy(users.id)
    .limit(BATCH_SIZE);
  const claims = database.$with('claims').as(
    database
      .insert(weeklySummaries)
      .select(dueRows)
      .onConflictDoUpdate({
        target: weeklySummaries.userId,
        set: { weekStart, sentAt: null },
        setWhere: isEarlierWeek,
      })
      .returning({ userId: weeklySummaries.userId }),
  );
  const weekMeals = database
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.userId, claims.userId),
        eq(records.type, 'meal'),
        between(records.localDate, weekStart, addLocalDays(weekStart, 6)),
        isNotNull(records.data),
      ),
    );
  const payload = sql`json_build_object('userId', ${claims.userId}, 'weekStart', ${weekStart}::text)`;
  const addJob = sql`graphile_worker.add_job(${SEND_JOB_NAME}, ${payload}, priority => ${SEND_JOB_PRIORITY})`;
  const rows = await database
    .with(claims)
    .select({ userId: claims.userId, jobId: sql`case when ${exists(weekMeals)} then (${addJob}).id end` })
    .from(claims)
    .orderBy(claims.userId);
  return rows.at(-1)?.userId;
}

/** Depends on the stored weeks, not on when it runs, so the first run after downtime catches up. */
export async function enqueueDueSummaries(database: Database, now: Date): Promise<void> {
  const rows = await database.selectDistinct({ timezone: users.timezone }).from(users);
  for (const { timezone } of rows) {
    let lastUserId: string | undefined;
    do {
      lastUserId = await enqueueBatch(database, timezone, now, lastUserId);
    } while (lastUserId);
  }
}
