import type { LocalDate, Meal } from '@meal-logging/domain';
import type { MealWrite, StoredMeals } from '@meal-logging/domain/transfer';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database, Queries } from './database';
import { createRecordWrite, writeRecords } from './record-repository';
import { recordsTable } from './schema';

const { id, data, localDate } = recordsTable;

/** Distinguishes an absent record (undefined), a tombstone (null) and each version of a meal. */
function getRevision(storedMeal: MealWrite['storedMeal']): string | null | undefined {
  return storedMeal && storedMeal.updatedAt;
}

/** The bulk reads and writes of one user's meals, for import and export. */
export class TransferRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /** Ascending. A tombstone has no date. */
  async listMealDates(): Promise<LocalDate[]> {
    const rows = await this.database.read((queries) =>
      queries
        .selectDistinct({ localDate })
        .from(recordsTable)
        .where(this.matchMeals(isNotNull(localDate)))
        .orderBy(localDate),
    );
    return rows.flatMap((row) => row.localDate ?? []);
  }

  /** Returns every meal of `dates`, and the meal or tombstone of each of `mealIds`. */
  findMeals(dates: readonly LocalDate[], mealIds: readonly string[] = []): Promise<StoredMeals> {
    return this.database.read(async (queries) => {
      const datedMeals = await this.selectMeals(queries, localDate, dates);
      const otherIds = mealIds.filter((mealId) => !datedMeals.has(mealId));
      return new Map([...datedMeals, ...(await this.selectMeals(queries, id, otherIds))]);
    });
  }

  /**
   * Omits each write whose record changed after the plan was made, and returns the number of the others.
   * Subscribers learn of the writes only through `notifySubscribers`, so screens query once for a whole import.
   */
  writeMeals(writes: readonly MealWrite[]): Promise<number> {
    return this.database.write([], async (queries) => {
      const storedMeals = await this.selectMeals(
        queries,
        id,
        writes.map(({ meal }) => meal.id),
      );
      const recordWrites = writes
        .filter(({ meal, storedMeal }) => getRevision(storedMeals.get(meal.id)) === getRevision(storedMeal))
        .map(({ meal }) => createRecordWrite('meal', meal));
      await writeRecords(queries, this.userId, recordWrites);
      return recordWrites.length;
    });
  }

  notifySubscribers(): Promise<void> {
    return this.database.write(['meal', 'outbox'], () => Promise.resolve());
  }

  private matchMeals(condition: SQL): SQL | undefined {
    return and(eq(recordsTable.userId, this.userId), eq(recordsTable.type, 'meal'), condition);
  }

  private async selectMeals(
    queries: Queries,
    column: Column,
    values: readonly string[],
  ): Promise<StoredMeals> {
    if (values.length === 0) return new Map();
    // One JSON parameter, because `values` can exceed SQLite's limit on parameters.
    const condition = sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
    const rows = await queries.select({ id, data }).from(recordsTable).where(this.matchMeals(condition));
    return new Map(rows.map((row) => [row.id, row.data as Meal | null]));
  }
}
