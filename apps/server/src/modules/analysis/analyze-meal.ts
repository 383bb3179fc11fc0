import { analysisResponseSchema, type AnalysisResponse, type AnalyzedFood } from '@meal-logging/domain';
import type { RecognitionResult, RecognizedFood } from '@meal-logging/vision';
import { ApiError } from '../../api-error.ts';
import { runWithModelTimeout } from '../../model-server/model-timeout.ts';
import type { AnalysisDependencies } from './analysis-dependencies.ts';
import type { EngineRequest } from './analysis-engine.ts';
import { refineResult } from './refine-result.ts';

interface AnalysisRequest extends Partial<Omit<EngineRequest, 'photos'>> {
  /** Encoded image files. */
  photos: Uint8Array[];
}

export type EmbeddingIds = ReadonlyMap<RecognizedFood, string>;

/** The long edge that the app sends. */
const MAX_IMAGE_EDGE = 1280;

/** Decodes, recognises and refines within ANALYSIS_TIMEOUT_MS. Needs neither HTTP nor a database. */
export function analyzeMeal(
  { config, analysisEngine, catalogIndex, imageDecoder }: AnalysisDependencies,
  { photos, note = '', dietTags = [], examples = [] }: AnalysisRequest,
  callerSignal?: AbortSignal,
): Promise<RecognitionResult> {
  return runWithModelTimeout(config.ANALYSIS_TIMEOUT_MS, callerSignal, async (signal) => {
    const options = { maxEdge: MAX_IMAGE_EDGE, signal };
    const enginePhotos = photos.map((bytes) => ({
      decodePixels: () => imageDecoder.decodeImage(bytes, options),
      convertToJpeg: () => imageDecoder.convertToJpeg(bytes, options),
    }));
    const result = await analysisEngine.recognize({ photos: enginePhotos, note, dietTags, examples }, signal);
    if (result.foods.length === 0) throw new ApiError('no_food_found', 'the photos show no food');
    return refineResult(result, catalogIndex);
  });
}

function convertToAnalyzedFood(food: RecognizedFood, embeddingIds?: EmbeddingIds): AnalyzedFood {
  const { embedding, ...fields } = food;
  return { ...fields, embeddingId: embeddingIds?.get(food) ?? null };
}

/** Validates with the app's own schema, so that nobody is charged for a result that the app would reject. */
export function createAnalysisResponse(
  { foods, suggestions }: RecognitionResult,
  embeddingIds?: EmbeddingIds,
): AnalysisResponse {
  const response = {
    foods: foods.map((food) => convertToAnalyzedFood(food, embeddingIds)),
    suggestions: suggestions.map((food) => convertToAnalyzedFood(food, embeddingIds)),
  };
  try {
    return analysisResponseSchema.validateSync(response, { strict: true });
  } catch (cause) {
    throw new ApiError('invalid_model_reply', "a food's name or numbers are out of range", { cause });
  }
}
