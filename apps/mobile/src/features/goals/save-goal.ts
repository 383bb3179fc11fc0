import type { Goal } from '@meal-logging/domain';
import type { RecordRepository } from '../../database/record-repository';

/** Also overwrites goals with a later date, which exist after westward travel and would undo this change. */
export async function saveGoal(records: RecordRepository, goal: Goal): Promise<void> {
  const laterGoals = (await records.list('goal')).filter(
    ({ effectiveDate }) => effectiveDate > goal.effectiveDate,
  );
  await records.putAll('goal', [
    goal,
    ...laterGoals.map(({ effectiveDate }) => ({ ...goal, effectiveDate })),
  ]);
}
