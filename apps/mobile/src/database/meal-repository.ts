import type { Meal } from '@meal-logging/domain';
import type { PhotoFiles } from '../services/photos/photo-files';
import type { Database } from './database';
import { deleteDraft, DraftRepository } from './draft-repository';
import { deleteObsoleteUploads, listPhotoIds, queueNewPhotos } from './photo-upload-repository';
import {
  createRecordWrite,
  createTombstoneWrite,
  writeRecords,
  type RecordRepository,
} from './record-repository';

/** The writes that involve a saved meal, its draft and its photo files together. */
export class MealRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
    private readonly records: RecordRepository,
    private readonly photoFiles: PhotoFiles,
  ) {}

  /** Waits for the queries that the write invalidates, so that Home includes the meal in its first frame. */
  async save(meal: Meal): Promise<void> {
    await this.replace(meal.id, meal);
    void this.pruneFiles(meal.id, [meal]);
    await this.database.waitForQueuedWork();
  }

  async remove(mealId: string): Promise<void> {
    await this.replace(mealId, null);
    await this.pruneFiles(mealId, []);
  }

  async discardDraft(mealId: string): Promise<void> {
    await this.database.write(['draft'], (queries) => deleteDraft(queries, this.userId, mealId));
    await this.pruneFiles(mealId, [await this.records.find('meal', mealId)]);
  }

  /** For a meal that another device changed. An unfinished edit here keeps its photos. */
  async removeUnusedFiles(mealId: string): Promise<void> {
    const drafts = await new DraftRepository(this.database, this.userId).list();
    const draft = drafts.find(({ meal }) => meal.id === mealId);
    await this.pruneFiles(mealId, [draft?.meal ?? null, await this.records.find('meal', mealId)]);
  }

  /** The draft ends in the transaction that writes the meal, so a crash leaves exactly one of them. */
  private async replace(mealId: string, meal: Meal | null): Promise<void> {
    const write = meal ? createRecordWrite('meal', meal) : createTombstoneWrite('meal', mealId);
    await this.database.write(['meal', 'outbox', 'draft'], async (queries) => {
      await queueNewPhotos(queries, this.userId, meal);
      await deleteObsoleteUploads(queries, this.userId, mealId, meal);
      await writeRecords(queries, this.userId, [write]);
      await deleteDraft(queries, this.userId, mealId);
    });
  }

  /** A failure leaves an unused file, which must not make the committed write appear to have failed. */
  private async pruneFiles(mealId: string, retainedVersions: readonly (Meal | null)[]): Promise<void> {
    const retainedPhotoIds = retainedVersions.flatMap(listPhotoIds);
    await this.photoFiles.pruneMeal(this.userId, mealId, retainedPhotoIds).catch(console.warn);
  }
}
