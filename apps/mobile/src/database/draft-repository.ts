import type { AnalysisHistory, FoodItem, LocalDate, Meal } from '@meal-logging/domain';
import { and, eq } from 'drizzle-orm';
import type { ErrorCode } from '../services/app-error';
import type { Database, Queries } from './database';
import { draftsTable } from './schema';

/** A meal that is being logged, or a copy of a saved meal that is being edited. */
export interface DraftState extends AnalysisHistory {
  meal: Meal;
  status: 'draft' | 'analyzing' | 'review' | 'failed';
  isEdit: boolean;
  /** Until then the slot follows the time. */
  isSlotChosen: boolean;
  /** Until then a photo's capture time replaces the time. */
  isTimeChosen: boolean;
  /** The day that the user chose on Home, or null for a meal that is logged now. */
  requestedDate: LocalDate | null;
  note: string;
  /** Stored before the analysis request is sent, and cleared when the photos or the note change. */
  idempotencyKey: string | null;
  analysisErrorCode: ErrorCode | null;
  suggestions: FoodItem[];
  /** Text that failed validation, keyed by `foodId.field`. Any entry blocks saving. */
  invalidInputs: Record<string, string>;
}

export async function deleteDraft(queries: Queries, userId: string, mealId: string): Promise<void> {
  await queries
    .delete(draftsTable)
    .where(and(eq(draftsTable.userId, userId), eq(draftsTable.mealId, mealId)));
}

export class DraftRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  async list(): Promise<DraftState[]> {
    const rows = await this.database.read((queries) =>
      queries.select().from(draftsTable).where(eq(draftsTable.userId, this.userId)),
    );
    return rows.map((row) => row.data as DraftState);
  }

  async put(data: DraftState): Promise<void> {
    await this.database.write(['draft'], (queries) =>
      queries
        .insert(draftsTable)
        .values({ userId: this.userId, mealId: data.meal.id, data })
        .onConflictDoUpdate({ target: [draftsTable.userId, draftsTable.mealId], set: { data } }),
    );
  }

  remove(mealId: string): Promise<void> {
    return this.database.write(['draft'], (queries) => deleteDraft(queries, this.userId, mealId));
  }
}
