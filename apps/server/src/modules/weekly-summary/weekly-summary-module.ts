import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';
import { enqueueDueSummaries, SEND_JOB_NAME, type SendJobPayload } from './enqueue-summaries.ts';
import { sendSummary } from './send-summary.ts';
import { registerUnsubscribeRoutes } from './unsubscribe-routes.ts';

export function registerWeeklySummaryModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, database, isListeningUrlPublic, now } = dependencies;

  // Behind a proxy the listening address is wrong, and any client can choose a request's Host header.
  const getPublicUrl = (): string | null =>
    config.PUBLIC_URL ?? (isListeningUrlPublic ? app.listeningOrigin : null);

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
