import type { DateRange, LocalDate, Meal, MealSlot } from '@meal-logging/domain';
import type { LoggedDay } from '@meal-logging/domain/pet';
import { and, between, count, countDistinct, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { recordsTable } from '../../database/schema';

const { data, localDate } = recordsTable;

/** Written as the condition of the partial index `loggedMealsByDate`, so that SQLite can use it. */
const IS_NOT_IMPORTED = sql`json_extract(${data}, '$.isImported') = 0`;

/** Summarizes one user's meals by day inside SQLite. Imported meals are left out unless a method says otherwise. */
export class LoggedDayRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  list(range: DateRange): Promise<LoggedDay[]> {
    return this.selectDays(range, IS_NOT_IMPORTED);
  }

  listWithImported(range: DateRange): Promise<LoggedDay[]> {
    return this.selectDays(range);
  }

  async countDays(): Promise<number> {
    const [row] = await this.database.read((queries) =>
      queries
        .select({ dayCount: countDistinct(localDate) })
        .from(recordsTable)
        .where(this.matchMeals(IS_NOT_IMPORTED)),
    );
    return row?.dayCount ?? 0;
  }

  async findFirstSavedMeal(): Promise<Meal | null> {
    const [row] = await this.database.read((queries) =>
      queries
        .select({ data })
        .from(recordsTable)
        .where(this.matchMeals(IS_NOT_IMPORTED))
        .orderBy(sql`json_extract(${data}, '$.updatedAt')`)
        .limit(1),
    );
    return row ? (row.data as Meal) : null;
  }

  private selectDays({ startDate, endDate }: DateRange, condition?: SQL): Promise<LoggedDay[]> {
    const slots = sql`json_group_array(DISTINCT json_extract(${data}, '$.slot'))`.mapWith(
      (json: string) => JSON.parse(json) as MealSlot[],
    );
    return this.database.read((queries) =>
      queries
        .select({ localDate: sql<LocalDate>`${localDate}`, mealCount: count(), slots })
        .from(recordsTable)
        .where(this.matchMeals(and(between(localDate, startDate, endDate), condition)))
        .groupBy(localDate)
        .orderBy(localDate),
    );
  }

  private matchMeals(condition: SQL | undefined): SQL | undefined {
    return and(eq(recordsTable.userId, this.userId), eq(recordsTable.type, 'meal'), condition);
  }
}
