import type { PhotoFiles } from '../services/photos/photo-files';
import { BackupRepository } from './backup-repository';
import type { Database } from './database';
import { DraftRepository } from './draft-repository';
import { LocalValueRepository } from './local-value-repository';
import { MealRepository } from './meal-repository';
import { RecordRepository } from './record-repository';

export interface Repositories {
  records: RecordRepository;
  meals: MealRepository;
  drafts: DraftRepository;
  localValues: LocalValueRepository;
  backup: BackupRepository;
}

/** `userId` is bound here, so work that outlives an account switch still writes to its own account. */
export function createRepositories(database: Database, photoFiles: PhotoFiles, userId: string): Repositories {
  const records = new RecordRepository(database, userId);
  return {
    records,
    meals: new MealRepository(database, userId, records, photoFiles),
    drafts: new DraftRepository(database, userId),
    localValues: new LocalValueRepository(database, userId),
    backup: new BackupRepository(database, userId),
  };
}
