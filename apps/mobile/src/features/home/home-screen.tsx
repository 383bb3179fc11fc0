import { calculateTargetNutrients, sumMealNutrients } from '@meal-logging/domain';
import { memo, type ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { ExpiredSignInBanner } from '../auth/expired-sign-in-banner';
import { useGoal } from '../goals/use-goal';
import { useSelectedDate } from '../meals/selected-date';
import { PetGreeting } from '../pet/pet-greeting';
import { StampBoard } from '../pet/stamp-board';
import { useAccount } from '../session/session-context';
import { useRecords } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { DayHeader } from './day-header';
import { DaySummaryCard } from './day-summary-card';
import { MealList } from './meal-list';
import { UnfinishedDrafts } from './unfinished-drafts';

export const HomeScreen = memo(function HomeScreen(): ReactNode {
  const { token } = useAccount();
  const { selectedDate } = useSelectedDate();
  const isToday = selectedDate === useToday();
  const goal = useGoal(selectedDate);
  const meals = useRecords('meal', { startDate: selectedDate, endDate: selectedDate });
  return (
    <Screen isTab header={<DayHeader />}>
      {token === null && <ExpiredSignInBanner />}
      <DaySummaryCard
        consumed={sumMealNutrients(meals ?? [])}
        target={calculateTargetNutrients(goal)}
        isToday={isToday}
      />
      <PetGreeting />
      <StampBoard />
      <UnfinishedDrafts />
      {meals && <MealList meals={meals} isToday={isToday} />}
    </Screen>
  );
});
