import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';

export function registerHealthModule(app: FastifyInstance, { database }: AppDependencies): void {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await database.execute(sql`select 1`);
    return { modelStatus: 'unavailable' };
  });
}
