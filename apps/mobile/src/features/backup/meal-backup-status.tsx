import type { Meal } from '@meal-logging/domain';
import type { ReactNode } from 'react';

export function MealBackupStatus(_props: { meal: Meal }): ReactNode {
  return null;
}
