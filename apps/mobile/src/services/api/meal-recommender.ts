export type MealRecommender = object;

export function createHttpMealRecommender(_apiClient: unknown): MealRecommender {
  return {};
}
