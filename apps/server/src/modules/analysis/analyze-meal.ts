import { analysisResponseSchema, type AnalysisResponse, type AnalyzedFood } from '@meal-logging/domain';
import type { RecognitionResult, RecognizedFood, RgbImage } from '@meal-logging/vision';
import { ApiError } from '../../api-error.ts';
import type { ImageDecoder } from '../../images/image-decoder.ts';
import { runWithModelTimeout } from '../../model-server/model-timeout.ts';
import type { AnalysisDependencies } from './analysis-dependencies.ts';
import type { EngineRequest } from './analysis-engine.ts';
import { refineResult } from './refine-result.ts';

interface AnalysisRequest extends Partial<Omit<EngineRequest, 'images'>> {
  /** Encoded image files. */
  photos: Uint8Array[];
}

export type EmbeddingIds = ReadonlyMap<RecognizedFood, string>;

/** The long edge that the app sends. */
const MAX_IMAGE_EDGE = 1280;

async function decodePhotos(
  imageDecoder: ImageDecoder,
  photos: Uint8Array[],
  signal: AbortSignal,
): Promise<RgbImage[]> {
  const options = { maxEdge: MAX_IMAGE_EDGE, signal };
  const images = await Promise.all(photos.map((photo) => imageDecoder.decodeImage(photo, options)));
  signal.throwIfAborted();
  return images;
}

/** Decodes, recognises and refines within ANALYSIS_TIMEOUT_MS. Needs neither HTTP nor a database. */
export function analyzeMeal(
  { config, analysisEngine, catalogIndex, imageDecoder }: AnalysisDependencies,
  { photos, note = '', dietTags = [], examples = [] }: AnalysisRequest,
  callerSignal?: AbortSignal,
): Promise<RecognitionResult> {
  return runWithModelTimeout(config.ANALYSIS_TIMEOUT_MS, callerSignal, async (signal) => {
    // A local variable would keep the pixels in memory until the model answers.
    const result = await decodePhotos(imageDecoder, photos, signal).then((images) =>
      analysisEngine.recognize({ images, note, dietTags, examples }, signal),
    );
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
