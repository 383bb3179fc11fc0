import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from './dependencies.ts';
import { createHttpServer } from './http/http-server.ts';
import { registerWebApp } from './http/web-app.ts';
import { createFailedJobCleanup } from './jobs/failed-job-cleanup.ts';
import { registerAccountModule } from './modules/account/account-module.ts';
import { registerAnalysisModule } from './modules/analysis/analysis-module.ts';
import { registerAuthModule } from './modules/auth/auth-module.ts';
import { registerBillingModule } from './modules/billing/billing-module.ts';
import { registerCorrectionsModule } from './modules/corrections/corrections-module.ts';
import { registerHealthModule } from './modules/health/health-module.ts';
import { registerPhotosModule } from './modules/photos/photos-module.ts';
import { registerQuotaModule } from './modules/quota/quota-module.ts';
import { registerRecommendationsModule } from './modules/recommendations/recommendations-module.ts';
import { registerSyncModule } from './modules/sync/sync-module.ts';
import { registerWeeklySummaryModule } from './modules/weekly-summary/weekly-summary-module.ts';

/** Neither listens nor runs background jobs: `startServer` does both. */
export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const app = await createHttpServer(dependencies.config, dependencies.logger);
  app.decorate('backgroundJobs', [createFailedJobCleanup(dependencies.database)]);

  // The auth module is first because it provides `app.authenticate`.
  registerAuthModule(app, dependencies);
  registerSyncModule(app, dependencies);
  registerPhotosModule(app, dependencies);
  registerAccountModule(app, dependencies);
  registerAnalysisModule(app, dependencies);
  registerCorrectionsModule(app, dependencies);
  registerBillingModule(app, dependencies);
  registerRecommendationsModule(app, dependencies);
  registerWeeklySummaryModule(app, dependencies);
  registerHealthModule(app, dependencies);
  registerQuotaModule(app, dependencies);

  await registerWebApp(app, dependencies.webDirectory);
  return app;
}
