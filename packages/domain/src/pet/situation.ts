import { subMinutes } from 'date-fns/subMinutes';
import { countDaysBetween, formatLocalDate, type LocalDate } from '../time/local-date.ts';
import { findLatestAccessory, type AccessoryId } from './accessories.ts';
import { findLoggedDay, type LoggedDay } from './logged-day.ts';
import { calculateLevel, calculateXp, type Reward } from './missions.ts';

const CELEBRATION_DURATION_MINUTES = 15;
const ABSENCE_DAY_COUNT = 3;
const START_HOURS = { morning: 4, midday: 11, afternoon: 15, evening: 17, night: 22 };

export type PetSituation =
  | 'accessoryWorn'
  | 'accessoryUnlocked'
  | 'levelUp'
  | 'streakReward'
  | 'dailyReward'
  | 'introduction'
  | 'firstMeal'
  | 'welcomeBack'
  | 'night'
  | 'emptyMorning'
  | 'emptyMidday'
  | 'emptyEvening'
  | 'beforeLunch'
  | 'beforeDinner'
  | 'afterDinner';

/** What the rewards of the last few minutes have changed. */
export interface Celebration {
  gainedXp: number;
  hasStreakReward: boolean;
  isLevelUp: boolean;
  unlockedAccessoryId: AccessoryId | null;
}

export function findCelebration(rewards: readonly Reward[], now: Date): Celebration | null {
  const startInstant = subMinutes(now, CELEBRATION_DURATION_MINUTES).toISOString();
  const endInstant = now.toISOString();
  const isRecent = ({ completedAt }: Reward): boolean =>
    startInstant < completedAt && completedAt <= endInstant;
  if (!rewards.some(isRecent)) return null;

  const xp = calculateXp(rewards);
  const previousXp = calculateXp(rewards.filter((reward) => !isRecent(reward)));
  if (xp === previousXp) return null;
  const previousLevel = calculateLevel(previousXp);
  const accessory = findLatestAccessory(calculateLevel(xp));
  return {
    gainedXp: xp - previousXp,
    hasStreakReward: rewards.some((reward) => reward.missionKind === 'streak' && isRecent(reward)),
    isLevelUp: calculateLevel(xp) > previousLevel,
    unlockedAccessoryId: accessory && accessory.level > previousLevel ? accessory.id : null,
  };
}

export interface PetContext {
  /** Read in the device's time zone. */
  now: Date;
  firstLogDate: LocalDate | null;
  /** Ordered by `localDate`. */
  loggedDays: readonly LoggedDay[];
  celebration: Celebration | null;
  wornAccessoryIds: readonly AccessoryId[];
}

export function selectPetSituation({
  now,
  firstLogDate,
  loggedDays,
  celebration,
  wornAccessoryIds,
}: PetContext): PetSituation {
  if (celebration?.unlockedAccessoryId) {
    return wornAccessoryIds.includes(celebration.unlockedAccessoryId) ? 'accessoryWorn' : 'accessoryUnlocked';
  }
  if (celebration?.isLevelUp) return 'levelUp';
  if (celebration) return celebration.hasStreakReward ? 'streakReward' : 'dailyReward';

  const today = formatLocalDate(now);
  const hour = now.getHours();
  const isNight = hour < START_HOURS.morning || hour >= START_HOURS.night;
  const currentDay = findLoggedDay(loggedDays, today);
  if (currentDay) {
    if ((firstLogDate ?? today) === today && loggedDays.length === 1 && currentDay.mealCount === 1)
      return 'firstMeal';
    if (isNight) return 'night';
    if (currentDay.slots.includes('dinner')) return 'afterDinner';
    return hour < START_HOURS.afternoon && !currentDay.slots.includes('lunch')
      ? 'beforeLunch'
      : 'beforeDinner';
  }

  if (firstLogDate === null) return 'introduction';
  const activeDates = [firstLogDate, loggedDays.at(-1)?.localDate ?? firstLogDate];
  if (activeDates.every((date) => countDaysBetween(date, today) >= ABSENCE_DAY_COUNT)) return 'welcomeBack';
  if (isNight) return 'night';
  if (hour < START_HOURS.midday) return 'emptyMorning';
  return hour < START_HOURS.evening ? 'emptyMidday' : 'emptyEvening';
}
