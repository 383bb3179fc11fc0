import { createMealTime, isRecentCaptureTime, MAX_PHOTO_COUNT, removeMealPhoto } from '@meal-logging/domain';
import type { DraftState } from '../../database/draft-repository';
import { AppError } from '../../services/app-error';
import type { PickedPhoto } from '../../services/photos/photo-picker';
import type { Services } from '../../services/services';
import type { Draft } from './draft';

type PhotoServices = Pick<Services, 'compressPhoto' | 'photoFiles' | 'createId'>;

/** The idempotency key and the last failure belong to the previous photos and note. */
export function changeAnalysisInput(
  draft: Draft,
  changes: Partial<Pick<DraftState, 'meal' | 'note' | 'suggestions'>>,
): void {
  const status = draft.state.status === 'review' ? 'review' : 'draft';
  void draft.update({ ...changes, status, idempotencyKey: null, analysisErrorCode: null });
}

/** The file stays until the draft closes, because the saved meal may still use it. */
export function removeDraftPhoto(draft: Draft, photoId: string): void {
  const { meal, suggestions } = draft.state;
  changeAnalysisInput(draft, {
    meal: removeMealPhoto(meal, photoId),
    suggestions: removeMealPhoto({ ...meal, foods: suggestions }, photoId).foods,
  });
  draft.resetTimeIfEmpty(new Date());
}

function applyCaptureTime(draft: Draft, capturedAt: Date): void {
  const { isTimeChosen, requestedDate } = draft.state;
  const mealTime = createMealTime(capturedAt);
  const isOnRequestedDate = requestedDate === null || requestedDate === mealTime.localDate;
  if (!isTimeChosen && isOnRequestedDate && isRecentCaptureTime(capturedAt, new Date()))
    draft.setTime(mealTime);
}

async function addPhoto(
  draft: Draft,
  userId: string,
  pickedPhoto: PickedPhoto,
  services: PhotoServices,
): Promise<void> {
  if (draft.meal.photos.length >= MAX_PHOTO_COUNT) {
    throw new AppError('too_many_photos', `A meal holds at most ${MAX_PHOTO_COUNT} photos`);
  }
  const id = services.createId();
  const { jpegBytes, width, height } = await services
    .compressPhoto(pickedPhoto)
    .catch((error: unknown) => Promise.reject(AppError.wrap(error, 'invalid_image')));
  if (draft.outcome) return;
  await services.photoFiles
    .write({ userId, mealId: draft.meal.id, photoId: id }, jpegBytes)
    .catch((error: unknown) => Promise.reject(AppError.wrap(error, 'storage_failed')));

  const { capturedAt } = pickedPhoto;
  const isFirstPhoto = draft.meal.photos.length === 0;
  changeAnalysisInput(draft, {
    meal: { ...draft.meal, photos: [...draft.meal.photos, { id, width, height }] },
  });
  if (capturedAt && isFirstPhoto) applyCaptureTime(draft, capturedAt);
}

/** Adds every usable photo, one at a time to bound memory, then rejects with the first failure. */
export async function addDraftPhotos(
  draft: Draft,
  userId: string,
  pickedPhotos: readonly PickedPhoto[],
  services: PhotoServices,
): Promise<void> {
  const errors: unknown[] = [];
  for (const pickedPhoto of pickedPhotos) {
    await addPhoto(draft, userId, pickedPhoto, services).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
