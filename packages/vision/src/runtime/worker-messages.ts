import type { RecognitionRequest, RecognitionResult } from '../types.ts';

export type WorkerRequest = { type: 'recognize'; request: RecognitionRequest } | { type: 'close' };

export type WorkerReply =
  | { type: 'ready'; imageDurationMs: number }
  | { type: 'result'; result: RecognitionResult }
  | { type: 'error'; error: unknown };
