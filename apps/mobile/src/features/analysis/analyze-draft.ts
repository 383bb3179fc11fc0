import {
  createFoodItem,
  mergeAnalyzedFoods,
  NO_MARKER,
  type AnalyzedFood,
  type DietTag,
  type FoodItem,
  type MealPhoto,
} from '@meal-logging/domain';
import { retryWhileInProgress } from '../../services/api/retry-while-in-progress';
import { AppError, getErrorCode, type ErrorCode } from '../../services/app-error';
import type { Services } from '../../services/services';
import type { Draft } from '../drafts/draft';
import { requireToken } from '../session/session-context';
import type { SignedInAccount } from '../session/session-store';

/** After these, the server may hold a charged result, which only the same idempotency key retrieves. */
const UNKNOWN_OUTCOME_CODES: ErrorCode[] = [
  'server_unreachable',
  'request_timeout',
  'request_in_progress',
  'invalid_response',
  'database_unavailable',
  'unauthorized',
  'canceled',
  'offline',
];

interface AnalysisContext {
  services: Pick<Services, 'mealAnalyzer' | 'networkMonitor' | 'photoFiles' | 'createId'>;
  account: SignedInAccount;
  dietTags: DietTag[];
  analysisTimeoutMs: number;
  signal: AbortSignal;
}

function convertAnalyzedFood(food: AnalyzedFood, id: string, photos: readonly MealPhoto[]): FoodItem {
  const { photoIndex, x, y, confidence, alternatives, embeddingId, isLearned } = food;
  const photo = photoIndex === null ? undefined : photos[photoIndex];
  const marker =
    photo && x !== null && y !== null ? { photoId: photo.id, markerX: x, markerY: y } : NO_MARKER;
  return { ...createFoodItem(id, food, 'ai'), ...marker, confidence, alternatives, embeddingId, isLearned };
}

/**
 * Moves the draft through `analyzing` to `review` or `failed`, or back to `draft` when `signal` aborts or the quota
 * is exhausted. Resolves to the failure's code, or null after a success. It does not wait for the last write,
 * because the screen already offers Retry by then.
 */
export async function analyzeDraft(
  draft: Draft,
  { services, account, ...request }: AnalysisContext,
): Promise<ErrorCode | null> {
  const { id: mealId, photos } = draft.meal;

  async function readPhoto({ id: photoId }: MealPhoto): Promise<Blob> {
    const file = await services.photoFiles.read({ userId: account.userId, mealId, photoId });
    if (!file) throw new AppError('invalid_image', `No file is stored for photoId ${photoId}`);
    return file;
  }

  try {
    if (!(await services.networkMonitor.isOnline()))
      throw new AppError('offline', 'Analysis needs a connection');
    const idempotencyKey = draft.state.idempotencyKey ?? services.createId();
    await draft.update({ status: 'analyzing', idempotencyKey, analysisErrorCode: null });
    const analysisRequest = {
      ...request,
      idempotencyKey,
      note: draft.state.note.trim(),
      photos: await Promise.all(photos.map(readPhoto)),
    };
    const { foods, suggestions } = await retryWhileInProgress(
      () => services.mealAnalyzer.analyze(requireToken(account), analysisRequest),
      request.analysisTimeoutMs,
      request.signal,
    );
    const convertFood = (food: AnalyzedFood): FoodItem =>
      convertAnalyzedFood(food, services.createId(), photos);
    void draft.update({
      status: 'review',
      meal: mergeAnalyzedFoods(draft.meal, foods.map(convertFood), draft.state),
      analyzedFoodNames: [...draft.state.analyzedFoodNames, ...foods.map(({ name }) => name)],
      analyzedPhotoIds: photos.map(({ id }) => id),
      suggestions: suggestions.map(convertFood),
    });
    return null;
  } catch (error) {
    const code = getErrorCode(error);
    const isFailure = code !== 'canceled' && code !== 'quota_exceeded';
    void draft.update({
      ...(isFailure ? { status: 'failed', analysisErrorCode: code } : { status: 'draft' }),
      idempotencyKey: UNKNOWN_OUTCOME_CODES.includes(code) ? draft.state.idempotencyKey : null,
    });
    return code;
  }
}
