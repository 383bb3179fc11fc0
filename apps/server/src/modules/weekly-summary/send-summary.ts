import { addLocalDays } from '@meal-logging/domain';
import { buildReport, getPeriodRange } from '@meal-logging/domain/reports';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../../database/schema/auth.ts';
import { weeklySummaries } from '../../database/schema/weekly-summary.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { listRecords } from '../sync/read-records.ts';
import { loadSettings } from './email-preference.ts';
import type { SendJobPayload } from './enqueue-summaries.ts';
import { createSummaryContent, type SummaryLinks } from './summary-content.ts';
import { createSummaryEmail } from './summary-email.ts';
import { createUnsubscribeToken } from './unsubscribe-token.ts';

type SendDependencies = Pick<AppDependencies, 'config' | 'database' | 'mailer' | 'now' | 'webDirectory'> & {
  publicUrl: string | null;
};

function createLinks(
  { config, publicUrl, webDirectory }: SendDependencies,
  { userId, weekStart }: SendJobPayload,
): SummaryLinks {
  if (!publicUrl) return { reportUrl: null, unsubscribeUrl: null };
  const { origin } = new URL(publicUrl);
  return {
    reportUrl: webDirectory && `${origin}/reports?tab=week&date=${weekStart}`,
    unsubscribeUrl: `${origin}/unsubscribe/${createUnsubscribeToken(config.APP_SECRET, userId)}`,
  };
}

/**
 * Rejects on an SMTP failure, and graphile-worker then retries it. Each attempt reads the current state, so nothing
 * is sent after an unsubscribe, a deletion of the account, or the next week's claim.
 */
export async function sendSummary(dependencies: SendDependencies, payload: SendJobPayload): Promise<void> {
  const { database, mailer, now } = dependencies;
  const { userId, weekStart } = payload;
  const isPendingClaim = and(
    eq(weeklySummaries.userId, userId),
    eq(weeklySummaries.weekStart, weekStart),
    isNull(weeklySummaries.sentAt),
  );
  const [recipient] = await database
    .select({ email: users.email })
    .from(weeklySummaries)
    .innerJoin(users, eq(users.id, weeklySummaries.userId))
    .where(isPendingClaim);
  if (!recipient || !(await loadSettings(database, userId)).weeklyEmail) return;

  const range = getPeriodRange('week', weekStart);
  const goals = await listRecords(database, userId, 'goal');
  if (goals.length === 0) return;
  const meals = await listRecords(database, userId, 'meal', range);
  const report = buildReport({ ...range, meals, goals, today: addLocalDays(range.endDate, 1) });
  if (!report.average) return;

  const content = createSummaryContent(report, report.average, createLinks(dependencies, payload));
  await mailer.sendMail(createSummaryEmail(recipient.email, content));
  await database.update(weeklySummaries).set({ sentAt: now() }).where(isPendingClaim);
}
