import { createMealTime, type DietTag, type MealSlot, type MealTime } from '@meal-logging/domain';
import type { Recommendation, RecommendationRequest } from '@meal-logging/domain/recommendations';

const REMEMBERED_IDEA_COUNT = 30;

/** The latest ideas, as kept on the device. */
export interface IdeaSet {
  recommendations: Recommendation[];
  slot: MealSlot;
  dietTags: DietTag[];
  suggestedAt: MealTime;
  /** The names in this set and in earlier ones, newest first. */
  recentIdeaNames: string[];
}

export function createIdeaSet(
  { slot, dietTags, recentIdeaNames }: RecommendationRequest,
  recommendations: Recommendation[],
  now: Date,
): IdeaSet {
  const ideaNames = new Set([...recommendations.map(({ name }) => name), ...recentIdeaNames]);
  return {
    recommendations,
    slot,
    dietTags,
    suggestedAt: createMealTime(now),
    recentIdeaNames: [...ideaNames].slice(0, REMEMBERED_IDEA_COUNT),
  };
}

/** A set from before a tag was added may break that tag. */
export function isSuitableForDiet(ideaSet: IdeaSet, dietTags: readonly DietTag[]): boolean {
  return dietTags.every((dietTag) => ideaSet.dietTags.includes(dietTag));
}
