import { analysisResponseSchema, type AnalysisResponse, type AnalyzedFood } from '@meal-logging/domain';
import type { RecognitionRequest, RecognitionResult, RecognizedFood } from '@meal-logging/vision';
import { ApiError } from '../../api-error.ts';
import { runWithModelTimeout } from '../../model-server/model-timeout.ts';
import type { AnalysisDependencies } from './analysis-dependencies.ts';
import { refineResult } from './refine-result.ts';

interface AnalysisRequest extends Partial<Omit<RecognitionRequest, 'images'>> {
  /** Encoded image files. */
  photos: Uint8Array[];
}

/** The long edge that the app sends. */
const MAX_IMAGE_EDGE = 1280;

/** Decodes, recognises and refines within ANALYSIS_TIMEOUT_MS. Needs neither HTTP nor a database. */
export function analyzeMeal(
  { config, analysisEngine, catalogIndex, imageDecoder }: AnalysisDependencies,
  { photos, note = '', dietTags = [], examples = [] }: AnalysisRequest,
  callerSignal?: AbortSignal,
): Promise<RecognitionResult> {
  return runWithModelTimeout(config.ANALYSIS_TIMEOUT_MS, callerSignal, async (signal) => {
    const images = await Promise.all(
      photos.map((photo) => imageDecoder.decodeImage(photo, { maxEdge: MAX_IMAGE_EDGE, signal })),
    );
    signal.throwIfAborted();
    const result = await analysisEngine.recognize({ images, note, dietTags, examples }, signal);
    if (result.foods.length === 0) throw new ApiError('no_food_found', 'the photos show no food');
    return refineResult(result, catalogIndex);
  });
}

function convertToAnalyzedFood({ embedding, ...food }: RecognizedFood): AnalyzedFood {
  return { ...food, embeddingId: null };
}

/** Validates with the app's own schema, so that nobody is charged for a result that the app would reject. */
export function createAnalysisResponse({ foods, suggestions }: RecognitionResult): AnalysisResponse {
  const response = {
    foods: foods.map(convertToAnalyzedFood),
    suggestions: suggestions.map(convertToAnalyzedFood),
  };
  try {
    return analysisResponseSchema.validateSync(response, { strict: true });
  } catch (cause) {
    throw new ApiError('invalid_model_reply', "a food's name or numbers are out of range", { cause });
  }
}
