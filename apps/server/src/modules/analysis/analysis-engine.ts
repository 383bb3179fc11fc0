import type { ModelStatus } from '@meal-logging/domain';
import type { RecognitionRequest, RecognitionResult } from '@meal-logging/vision';

export interface AnalysisEngine {
  getStatus(): Promise<ModelStatus>;
  /** Rejects with an ApiError or `signal.reason`. The numbers are unchecked, and a missing one is NaN. */
  recognize(request: RecognitionRequest, signal: AbortSignal): Promise<RecognitionResult>;
  close?(): Promise<void>;
}
