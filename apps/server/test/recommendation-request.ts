import type { RecommendationRequest } from '@meal-logging/domain/recommendations';

const DAILY_NUTRIENTS = { kcal: 2000, carbsG: 250, proteinG: 100, fatG: 67 };

export const RECOMMENDATION_REQUEST: RecommendationRequest = {
  dailyTotals: ['2026-06-07', '2026-06-08', '2026-06-09'].map((date) => ({
    date,
    consumedNutrients: { ...DAILY_NUTRIENTS, proteinG: 60 },
    targetNutrients: DAILY_NUTRIENTS,
  })),
  remainingNutrients: { kcal: 700, carbsG: 80, proteinG: 40, fatG: 25 },
  remainingMealCount: 1,
  slot: 'dinner',
  dietTags: ['no_pork'],
  recentFoodNames: ['Bibimbap', 'Porridge with berries'],
  recentIdeaNames: ['Lentil soup'],
};
