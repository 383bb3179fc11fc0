import { lte } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { deleteInBatches } from '../../database/delete-rows.ts';
import { foodEmbeddings } from '../../database/schema/corrections.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { updateCorrections } from './update-corrections.ts';

export function registerCorrectionsModule(app: FastifyInstance, { database, now }: AppDependencies): void {
  app.mealListeners.push((transaction, userId, changes) =>
    updateCorrections(transaction, userId, changes, now()),
  );

  app.backgroundJobs.push({
    name: 'delete-expired-embeddings',
    schedule: '41 * * * *',
    run: () => deleteInBatches(database, foodEmbeddings, lte(foodEmbeddings.expiresAt, now())),
  });
}
