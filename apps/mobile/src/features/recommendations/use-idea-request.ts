import { createMealTime, getWallTime, type ClockTime, type MealSlot } from '@meal-logging/domain';
import {
  createRecommendationRequest,
  getHistoryStartDate,
  type RecommendationRequest,
} from '@meal-logging/domain/recommendations';
import { useState } from 'react';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { useMinuteEffect } from '../../ui/use-minute-effect';
import { useRecords } from '../session/use-local-query';
import { useToday } from '../session/use-today';

interface IdeaRequest {
  /** Undefined while the diary loads. */
  request: RecommendationRequest | undefined;
  selectSlot: (slot: MealSlot) => void;
}

function getClockTime(): ClockTime {
  return getWallTime(createMealTime(new Date())).time;
}

/** Describes the next meal from the diary and the clock. */
export function useIdeaRequest(recentIdeaNames: string[]): IdeaRequest {
  const today = useToday();
  const goals = useRecords('goal');
  const meals = useRecords('meal', { startDate: getHistoryStartDate(today), endDate: today });
  const [clockTime, setClockTime] = useState(getClockTime);
  const [selection, setSelection] = useState<{ slot: MealSlot; scope: string }>();
  const updateClockTime = (): void => setClockTime(getClockTime());
  useMinuteEffect(updateClockTime);
  useForegroundEffect(updateClockTime);

  const context = goals && meals && { today, clockTime, goals, meals, recentIdeaNames };
  // The tab stays mounted for days, so a chosen slot lasts only until the day moves on to another meal.
  const scope = `${today} ${context && createRecommendationRequest(context).slot}`;
  const selectedSlot = selection?.scope === scope ? selection.slot : undefined;
  return {
    request: context && createRecommendationRequest({ ...context, slot: selectedSlot }),
    selectSlot: (slot) => setSelection({ slot, scope }),
  };
}
