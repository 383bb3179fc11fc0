import { addDays } from 'date-fns/addDays';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { foodEmbeddings } from '../../database/schema/corrections.ts';
import type { Correction } from '../analysis/analysis-engine.ts';
import type { EmbeddingIds } from '../analysis/analyze-meal.ts';

const UNREFERENCED_RETENTION_DAYS = 30;
/** Each analysis reads this many embeddings and compares every food with them. */
const MAX_CORRECTION_COUNT = 200;

export function calculateExpiry(now: Date): Date {
  return addDays(now, UNREFERENCED_RETENTION_DAYS);
}

export async function storeEmbeddings(
  executor: QueryExecutor,
  userId: string,
  embeddingIds: EmbeddingIds,
  now: Date,
): Promise<void> {
  await executor.insert(foodEmbeddings).values(
    [...embeddingIds].map(([{ name, grams, embedding }, id]) => ({
      id,
      userId,
      embedding: embedding ?? new Float32Array(),
      estimate: { name, grams },
      expiresAt: calculateExpiry(now),
    })),
  );
}

/** Returns the user's latest corrections, newest first. */
export async function listCorrections(executor: QueryExecutor, userId: string): Promise<Correction[]> {
  const { embedding, estimate, correctedFood, correctedAt } = foodEmbeddings;
  const rows = await executor
    .select({ embedding, estimate, food: correctedFood })
    .from(foodEmbeddings)
    .where(and(eq(foodEmbeddings.userId, userId), isNotNull(correctedAt)))
    .orderBy(desc(correctedAt))
    .limit(MAX_CORRECTION_COUNT);
  return rows.flatMap(({ food, ...row }) => (food ? { ...row, food } : []));
}
