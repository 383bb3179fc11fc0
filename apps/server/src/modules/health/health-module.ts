import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';

export function registerHealthModule(
  app: FastifyInstance,
  { analysisEngine, database }: AppDependencies,
): void {
  app.get('/health', async () => {
    await database.execute(sql`select 1`);
    return { modelStatus: await analysisEngine.getStatus() };
  });
}
