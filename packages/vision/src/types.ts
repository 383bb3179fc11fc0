import type { AnalysisHints, AnalyzedFood, FoodEstimate, ModelStatus } from '@meal-logging/domain';

/** Upright sRGB pixels: three bytes each, row by row. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A food that one user corrected, with the embedding of the region that it was recognised in. */
export interface CorrectionExample {
  embedding: Float32Array;
  food: FoodEstimate;
}

export interface RecognitionRequest extends AnalysisHints {
  images: RgbImage[];
  /** Newest first. */
  examples: CorrectionExample[];
}

export interface ModelRequest extends Omit<RecognitionRequest, 'images'> {
  /** A function is called only once the queue has accepted the request, so a refused one decodes nothing. */
  images: (RgbImage | (() => Promise<RgbImage>))[];
}

export interface RecognizedFood extends Omit<AnalyzedFood, 'embeddingId'> {
  /** Null for a food that has no region in any image. */
  embedding: Float32Array | null;
}

/** `foods` is empty when no image shows food. */
export interface RecognitionResult {
  foods: RecognizedFood[];
  suggestions: RecognizedFood[];
}

export interface EmbeddedModelOptions {
  /** Defaults to the user's cache directory. */
  modelDirectory?: string;
  /** The value of HF_ENDPOINT. Defaults to https://huggingface.co. */
  hubEndpoint?: string;
  /** For evaluation: stores the encoders' outputs here, about 5 MB per image, and reuses them. */
  encoderCacheDirectory?: string;
  logger: { info(message: string): void; warn(message: string): void };
}

export interface EmbeddedModel {
  getStatus(): ModelStatus;
  /** Rejects with a ModelError, or with `signal.reason` once `signal` aborts. */
  recognize(request: ModelRequest, signal: AbortSignal): Promise<RecognitionResult>;
  close(): Promise<void>;
}

export class ModelError extends Error {
  constructor(
    readonly code: 'model_loading' | 'model_busy' | 'model_unavailable',
    message: string,
  ) {
    super(message);
  }
}
