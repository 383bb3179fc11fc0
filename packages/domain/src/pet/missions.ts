import type { RecordDataByType } from '../records/record-types.ts';
import { addLocalDays, type LocalDate } from '../time/local-date.ts';
import { collectLoggedDates, findLoggedDay, type LoggedDay } from './logged-day.ts';

export type Reward = RecordDataByType['reward'];
export type MissionKind = Reward['missionKind'];

export interface Mission {
  kind: MissionKind;
  target: number;
  progress: number;
  state: 'active' | 'completed';
  completedAt: string | null;
  rewardXp: number;
}

export const XP_PER_LEVEL = 100;

const MISSION_RULES: Record<MissionKind, Pick<Mission, 'target' | 'rewardXp'>> = {
  daily: { target: 3, rewardXp: 20 },
  streak: { target: 3, rewardXp: 50 },
};

/**
 * Two offline devices can reward streaks that share a day. Taking the earliest `endDate` first selects a
 * largest set without overlaps, so a further reward never lowers the xp.
 */
function selectCountedRewards(rewards: readonly Reward[], kind: MissionKind): Reward[] {
  const sortedRewards = rewards
    .filter((reward) => reward.missionKind === kind)
    .sort((first, second) => Number(first.endDate > second.endDate) - Number(first.endDate < second.endDate));
  const countedRewards: Reward[] = [];
  for (const reward of sortedRewards) {
    if (reward.startDate > (countedRewards.at(-1)?.endDate ?? '')) countedRewards.push(reward);
  }
  return countedRewards;
}

function createReward(missionKind: MissionKind, endDate: LocalDate, completedAt: string): Reward {
  const startDate =
    missionKind === 'streak' ? addLocalDays(endDate, 1 - MISSION_RULES.streak.target) : endDate;
  return { missionKind, startDate, endDate, completedAt };
}

function findRewardForDate(rewards: readonly Reward[], date: LocalDate): Reward | undefined {
  return rewards.findLast(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Returns the logged dates that count toward no reward of `kind` yet. */
function collectUnrewardedDates(
  loggedDays: readonly LoggedDay[],
  rewards: readonly Reward[],
  kind: MissionKind,
): Set<LocalDate> {
  const countedRewards = selectCountedRewards(rewards, kind);
  return collectLoggedDates(loggedDays.filter((day) => !findRewardForDate(countedRewards, day.localDate)));
}

function countStreakDays(dates: ReadonlySet<LocalDate>, endDate: LocalDate): number {
  let dayCount = 0;
  while (dates.has(addLocalDays(endDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** The inverse of a reward's record id. The id lacks `completedAt`, which becomes the start of `endDate` in UTC. */
export function parseRewardId(id: string): Reward {
  const [missionKind, endDate] = id.split(':') as [MissionKind, LocalDate];
  return createReward(missionKind, endDate, `${endDate}T00:00:00.000Z`);
}

export function calculateXp(rewards: readonly Reward[]): number {
  const { daily, streak } = MISSION_RULES;
  return (
    selectCountedRewards(rewards, 'daily').length * daily.rewardXp +
    selectCountedRewards(rewards, 'streak').length * streak.rewardXp
  );
}

export function calculateLevel(xp: number): number {
  return 1 + Math.floor(xp / XP_PER_LEVEL);
}

/** Returns the rewards that `loggedDays` have earned and `rewards` lacks. Once those are stored, it returns none. */
export function listDueRewards(
  loggedDays: readonly LoggedDay[],
  rewards: readonly Reward[],
  now: Date,
): Reward[] {
  const { daily, streak } = MISSION_RULES;
  const completedAt = now.toISOString();
  const completeDays = loggedDays.filter((day) => day.mealCount >= daily.target);
  const dueRewards = [...collectUnrewardedDates(completeDays, rewards, 'daily')].map((date) =>
    createReward('daily', date, completedAt),
  );

  const streakDates = collectUnrewardedDates(loggedDays, rewards, 'streak');
  for (const endDate of [...streakDates].sort()) {
    if (countStreakDays(streakDates, endDate) < streak.target) continue;
    dueRewards.push(createReward('streak', endDate, completedAt));
    // The next streak starts after this one.
    streakDates.delete(endDate);
  }
  return dueRewards;
}

/** A mission stays completed for the rest of the day, even if its meals are deleted. */
export function listMissions(
  loggedDays: readonly LoggedDay[],
  rewards: readonly Reward[],
  today: LocalDate,
): Mission[] {
  function createMission(kind: MissionKind, stepCount: number): Mission {
    const rule = MISSION_RULES[kind];
    const reward = findRewardForDate(selectCountedRewards(rewards, kind), today);
    return {
      ...rule,
      kind,
      progress: reward ? rule.target : Math.min(stepCount, rule.target),
      state: reward ? 'completed' : 'active',
      completedAt: reward?.completedAt ?? null,
    };
  }

  const streakDates = collectUnrewardedDates(loggedDays, rewards, 'streak');
  // A streak that reached yesterday can still continue today.
  const streakEndDate = streakDates.has(today) ? today : addLocalDays(today, -1);
  return [
    createMission('daily', findLoggedDay(loggedDays, today)?.mealCount ?? 0),
    createMission('streak', countStreakDays(streakDates, streakEndDate)),
  ];
}
