import { addLocalDays, formatLocalDate, SINGLETON_RECORD_ID, type LocalDate } from '@meal-logging/domain';
import { calculateFirstLogDate, listDueRewards, type LoggedDay, type Reward } from '@meal-logging/domain/pet';
import type { Repositories } from '../../database/repositories';
import type { LoggedDayRepository } from './logged-day-repository';
import type { RewardRepository } from './reward-repository';

/** Days further from today earn no new rewards, which bounds the meals that one save has to read. */
const REWARD_WINDOW_DAYS = 120;

export interface PetRepositories extends Pick<Repositories, 'records' | 'backup'> {
  loggedDays: LoggedDayRepository;
  rewards: RewardRepository;
}

/** The stored data that stamps, missions and the pet are derived from. */
export interface PetProgress {
  loggedDays: readonly LoggedDay[];
  rewards: readonly Reward[];
  firstLogDate: LocalDate | null;
  selectedAccessoryIds: readonly string[] | null;
}

export async function loadPetProgress(
  { records, loggedDays, rewards }: PetRepositories,
  now: Date,
): Promise<PetProgress> {
  const today = formatLocalDate(now);
  const startDate = addLocalDays(today, -REWARD_WINDOW_DAYS);
  return {
    // A meal logged in a time zone further east can be dated after today.
    loggedDays: await loggedDays.list({ startDate, endDate: addLocalDays(today, 2) }),
    rewards: await rewards.list(startDate),
    firstLogDate: (await records.find('firstLog', SINGLETON_RECORD_ID))?.firstLogDate ?? null,
    selectedAccessoryIds: (await records.find('pet', SINGLETON_RECORD_ID))?.accessories ?? null,
  };
}

/**
 * Stores the `firstLog` and `reward` records that the saved meals have earned. It compares state instead of
 * handling a save event, so it covers every way of saving, meals from other devices, and a crash after a save.
 */
export async function storeDueRecords(
  { records, loggedDays }: PetRepositories,
  progress: PetProgress,
  now: Date,
): Promise<PetProgress> {
  let { firstLogDate } = progress;
  const firstMeal = firstLogDate === null ? await loggedDays.findFirstSavedMeal() : null;
  if (firstMeal) {
    firstLogDate = calculateFirstLogDate(firstMeal);
    await records.put('firstLog', { firstLogDate });
  }
  const dueRewards = listDueRewards(progress.loggedDays, progress.rewards, now);
  if (dueRewards.length > 0) await records.putAll('reward', dueRewards);
  return { ...progress, firstLogDate, rewards: [...progress.rewards, ...dueRewards] };
}
