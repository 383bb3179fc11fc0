import type { FoodEstimate } from '@meal-logging/domain';
import { isNotNull } from 'drizzle-orm';
import { customType, index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { createUserIdColumn } from './auth.ts';

const float32Vector = customType<{ data: Float32Array; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (vector) => Buffer.from(vector.buffer, vector.byteOffset, vector.byteLength),
  // The bytes are copied because a pooled Buffer need not be aligned to four bytes.
  fromDriver: (bytes) => new Float32Array(new Uint8Array(bytes).buffer),
});

/** One row for each food that `/analyze` returned. Its id is the `embeddingId` that a saved food carries. */
export const foodEmbeddings = pgTable(
  'food_embeddings',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn().notNull(),
    /** Empty if the engine gave none. */
    embedding: float32Vector().notNull(),
    /** What the analysis returned. */
    estimate: json().$type<Pick<FoodEstimate, 'name' | 'grams'>>().notNull(),
    /** The saved meal that holds the food. Exactly one of `mealId` and `expiresAt` is set. */
    mealId: uuid(),
    expiresAt: createInstantColumn(),
    /** The user's version of the food, if they changed it. */
    correctedFood: json().$type<FoodEstimate>(),
    correctedAt: createInstantColumn(),
  },
  (table) => [
    index().on(table.userId, table.correctedAt),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);
