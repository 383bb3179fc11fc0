import { findGoalForDate, type Goal, type LocalDate } from '@meal-logging/domain';
import { useRecords } from '../session/use-local-query';

/** For the diary's screens, which render only after the goals have loaded. */
export function useGoal(localDate: LocalDate): Goal {
  const goal = findGoalForDate(useRecords('goal') ?? [], localDate);
  if (!goal) throw new Error(`The active account has no goal for localDate ${localDate}`);
  return goal;
}
