import { analysisResponseSchema, type AnalysisResponse } from '@meal-logging/domain';
import type { MealAnalyzer } from '../../src/services/api/meal-analyzer';

const OMELET = { name: 'Omelet', grams: 150, kcal: 240, carbsG: 1, proteinG: 16, fatG: 19 };
const SCRAMBLED_EGGS = { name: 'Scrambled eggs', grams: 100, kcal: 150, carbsG: 2, proteinG: 10, fatG: 11 };
const TOAST = { name: 'Toast', grams: 30, kcal: 90, carbsG: 16, proteinG: 3, fatG: 1 };
const BUTTER = { name: 'Butter', grams: 10, kcal: 70, carbsG: 0, proteinG: 0, fatG: 8 };

/** Returns the same breakfast for every photo. */
export class FakeMealAnalyzer implements MealAnalyzer {
  async analyze(): Promise<AnalysisResponse> {
    return analysisResponseSchema.validate({
      foods: [
        { ...SCRAMBLED_EGGS, photoIndex: 0, x: 0.6, y: 0.3, confidence: 0.45, alternatives: [OMELET] },
        { ...TOAST, photoIndex: 0, x: 0.3, y: 0.6, confidence: 0.9 },
      ],
      suggestions: [{ ...BUTTER, photoIndex: null, x: null, y: null, confidence: null }],
    });
  }
}
