import { millisecondsInMinute } from 'date-fns/constants';
import { listPhotoIds, PhotoUploadRepository, type QueuedUpload } from '../database/photo-upload-repository';
import { RecordRepository } from '../database/record-repository';
import type { PhotoKey } from '../services/photos/photo-files';
import { assertNotAborted, requireConnection, type SyncContext } from './sync-context';

const INITIAL_RETRY_DELAYS_MS = [1 * millisecondsInMinute, 5 * millisecondsInMinute];
/** Repeats for as long as the upload fails. */
const FINAL_RETRY_DELAY_MS = 30 * millisecondsInMinute;

async function uploadPhoto(
  context: SyncContext,
  uploads: PhotoUploadRepository,
  { key, failureCount }: QueuedUpload,
): Promise<void> {
  const { photoFiles, photoStore } = context.services;
  const token = await requireConnection(context);
  try {
    const photo = await photoFiles.read(key);
    // The server asks every device that writes a meal for its missing photos, and only some devices have them.
    if (!photo) return await uploads.remove(key);
    await photoStore.upload(token, key, photo, context.signal);
  } catch {
    assertNotAborted(context);
    const retryDelayMs = INITIAL_RETRY_DELAYS_MS[failureCount] ?? FINAL_RETRY_DELAY_MS;
    return uploads.markFailed({ key, failureCount: failureCount + 1, dueAtMs: Date.now() + retryDelayMs });
  }
  await uploads.markUploaded(key);
}

/** Uploads the due photos one at a time. Returns the delay until the next is due, or null if none is queued. */
export async function uploadDuePhotos(context: SyncContext): Promise<number | null> {
  const uploads = new PhotoUploadRepository(context.database, context.userId);
  for (let upload = await uploads.findNext(); upload; upload = await uploads.findNext()) {
    const delayMs = upload.dueAtMs - Date.now();
    // A longer delay means that the clock was set back.
    if (delayMs > 0 && delayMs <= FINAL_RETRY_DELAY_MS) return delayMs;
    await uploadPhoto(context, uploads, upload);
  }
  return null;
}

/** Stores the server's copy of a photo on this device, unless the photo or the account was removed meanwhile. */
export async function downloadPhoto(context: SyncContext, key: PhotoKey): Promise<void> {
  const { photoFiles, photoStore } = context.services;
  const jpegBytes = await photoStore.download(await requireConnection(context), key, context.signal);
  const meal = await new RecordRepository(context.database, key.userId).find('meal', key.mealId);
  assertNotAborted(context);
  if (listPhotoIds(meal).includes(key.photoId)) await photoFiles.write(key, jpegBytes);
}
