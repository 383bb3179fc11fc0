import type { Entitlement, UsageResponse } from '@meal-logging/domain';
import { eq, lte, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { createBatchLoader } from '../../database/batch-loader.ts';
import { deleteInBatches } from '../../database/delete-rows.ts';
import { meteredRequests, usageCounters } from '../../database/schema/quota.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { getEntitlement } from './entitlement.ts';
import { getCurrentCounter } from './usage-counter.ts';

export function registerQuotaModule(app: FastifyInstance, { config, database, now }: AppDependencies): void {
  const counterQuery = database
    .select()
    .from(usageCounters)
    .where(eq(usageCounters.userId, sql`any(${sql.placeholder('userIds')})`))
    .prepare('find_usage_counters');
  const counterLoader = createBatchLoader(
    (userIds) => counterQuery.execute({ userIds }),
    (counter) => counter.userId,
  );

  app.get('/usage', { onRequest: app.authenticate }, async ({ user }): Promise<UsageResponse> => {
    const storedCounter = await counterLoader.load(user.id);
    const { date, analyses, recommendations, resetAt } = getCurrentCounter(storedCounter, user, now());
    return {
      date,
      analyses,
      recommendations,
      dailyLimit: config.FREE_DAILY_LIMIT,
      resetAt: resetAt.toISOString(),
      analysisTimeoutMs: config.ANALYSIS_TIMEOUT_MS,
    };
  });

  app.get('/entitlement', { onRequest: app.authenticate }, async ({ user }): Promise<Entitlement> => {
    return getEntitlement(user.premiumExpiresAt, now());
  });

  app.backgroundJobs.push({
    name: 'delete-expired-metered-requests',
    schedule: '17 * * * *',
    run: () => deleteInBatches(database, meteredRequests, lte(meteredRequests.expiresAt, now())),
  });
}
