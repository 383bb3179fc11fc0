import { recommendationResponseSchema } from '@meal-logging/domain/recommendations';
import type { MealRecommender, RecommendationAttempt } from '../../src/services/api/meal-recommender';

export class FakeMealRecommender implements MealRecommender {
  readonly attempts: RecommendationAttempt[] = [];
  /** Each one fails one attempt. */
  readonly queuedErrors: Error[] = [];

  async recommend(_token: string, attempt: RecommendationAttempt) {
    this.attempts.push(attempt);
    const error = this.queuedErrors.shift();
    if (error) throw error;
    return recommendationResponseSchema.validate({
      recommendations: ['Chicken soup', 'Lentil soup', 'Miso soup'].map((name) => ({
        name: `${name} with rice`,
        kind: 'soup',
        kcal: 500,
        carbsG: 70,
        proteinG: 25,
        fatG: 13,
        reason: 'Fits what is left today.',
        ingredients: [
          { name, grams: 350 },
          { name: 'White rice', grams: 180 },
        ],
      })),
    });
  }
}
