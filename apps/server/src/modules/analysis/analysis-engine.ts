import type { FoodEstimate, ModelStatus } from '@meal-logging/domain';
import type {
  CorrectionExample,
  RecognitionRequest,
  RecognitionResult,
  RgbImage,
} from '@meal-logging/vision';

export interface Correction extends CorrectionExample {
  /** What the analysis had returned. Only the generative engine reads it. */
  estimate?: Pick<FoodEstimate, 'name' | 'grams'>;
}

/** Both forms are upright sRGB without metadata. An engine decodes only the one that it needs. */
export interface EnginePhoto {
  decodePixels(): Promise<RgbImage>;
  convertToJpeg(): Promise<Buffer>;
}

export interface EngineRequest extends Omit<RecognitionRequest, 'images'> {
  photos: EnginePhoto[];
  examples: Correction[];
}

export interface AnalysisEngine {
  getStatus(): Promise<ModelStatus>;
  /** Rejects with an ApiError or `signal.reason`. The numbers are unchecked, and a missing one is NaN. */
  recognize(request: EngineRequest, signal: AbortSignal): Promise<RecognitionResult>;
  close?(): Promise<void>;
}
