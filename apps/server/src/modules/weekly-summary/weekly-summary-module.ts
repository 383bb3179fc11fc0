import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';
import { enqueueDueSummaries, SEND_JOB_NAME, type SendJobPayload } from './enqueue-summaries.ts';
import { sendSummary } from './send-summary.ts';
import { registerUnsubscribeRoutes } from './unsubscribe-routes.ts';

export function registerWeeklySummaryModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, database, logger, now } = dependencies;

  function getPublicUrl(): string {
    if (config.PUBLIC_URL) return config.PUBLIC_URL;
    logger.warn(`PUBLIC_URL is not set, so the weekly email links to ${app.listeningOrigin}`);
    return app.listeningOrigin;
  }

  void app.register(async (scope) => registerUnsubscribeRoutes(scope, dependencies));

  app.backgroundJobs.push(
    {
      name: 'enqueue-weekly-summaries',
      // Every UTC offset is a multiple of 15 minutes, so one run falls on 09:00 in each time zone.
      schedule: '*/15 * * * *',
      run: () => enqueueDueSummaries(database, now()),
    },
    {
      name: SEND_JOB_NAME,
      run: (payload) =>
        sendSummary({ ...dependencies, publicUrl: getPublicUrl() }, payload as SendJobPayload),
    },
  );
}
