import type { RecognitionRequest, RecognitionResult } from '../types.ts';
import type { VisionWeights } from '../weights/safetensors.ts';

export interface WorkerData {
  weights: VisionWeights;
  encoderCacheDirectory?: string;
}

export type WorkerRequest = { type: 'recognize'; request: RecognitionRequest } | { type: 'close' };

export type WorkerReply =
  | { type: 'ready'; imageDurationMs: number }
  | { type: 'result'; result: RecognitionResult }
  | { type: 'error'; error: unknown };
