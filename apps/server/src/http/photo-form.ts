import { finished } from 'node:stream';
import multipart, { type MultipartFile } from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '@meal-logging/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import PQueue from 'p-queue';
import { ApiError } from '../api-error.ts';

interface PhotoForm {
  photos: [Buffer, ...Buffer[]];
  fields: URLSearchParams;
}

declare module 'fastify' {
  interface FastifyInstance {
    largeUploadQueue: PQueue;
  }
}

/** A field is truncated at `fieldSize` bytes, which still leaves it too long for its schema. */
const FIELD_LIMITS = { fields: 32, fieldSize: 16 * 1024 };
/** Above what the app sends, so a stalled large upload never delays its photos. */
const LARGE_UPLOAD_BYTES = 2 * 2 ** 20;
const LARGE_UPLOAD_CONCURRENCY = 2;
const MAX_WAITING_UPLOAD_COUNT = 8;

export async function registerPhotoForms(app: FastifyInstance): Promise<void> {
  app.decorate('largeUploadQueue', new PQueue({ concurrency: LARGE_UPLOAD_CONCURRENCY }));
  await app.register(multipart);
}

/** Bounds the memory of large uploads: one that waits is not read further. The slot ends with the response. */
function acquireLargeUploadSlot({
  server: { largeUploadQueue },
  raw: response,
}: FastifyReply): Promise<void> {
  if (largeUploadQueue.size >= MAX_WAITING_UPLOAD_COUNT) {
    throw new ApiError('model_busy', `${largeUploadQueue.size} large uploads are already waiting`);
  }
  return new Promise((resolve) => {
    void largeUploadQueue.add(() => {
      resolve();
      return new Promise((releaseSlot) => finished(response, releaseSlot));
    });
  });
}

function createSizeError(): ApiError {
  return new ApiError('image_too_large', `a photo must be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB`);
}

function createFileReader(reply: FastifyReply): (part: MultipartFile) => Promise<Buffer> {
  let requestByteCount = 0;
  let slot: Promise<void> | undefined;
  return async ({ file }) => {
    const chunks: Buffer[] = [];
    for await (const chunk of file) {
      if (file.truncated) break;
      chunks.push(chunk);
      requestByteCount += chunk.length;
      if (requestByteCount > LARGE_UPLOAD_BYTES) await (slot ??= acquireLargeUploadSlot(reply));
    }
    if (file.truncated) throw createSizeError();
    return Buffer.concat(chunks);
  };
}

function convertMultipartError(error: unknown, app: FastifyInstance, maxPhotoCount: number): ApiError {
  const { FilesLimitError, RequestFileTooLargeError } = app.multipartErrors;
  if (error instanceof ApiError) return error;
  if (error instanceof RequestFileTooLargeError) return createSizeError();
  if (error instanceof FilesLimitError) {
    return new ApiError('too_many_photos', `the photo count must be at most ${maxPhotoCount}`);
  }
  return new ApiError('invalid_request', 'the body must be complete multipart/form-data');
}

/** Reads a multipart body with 1 to `maxPhotoCount` files named `fieldName`. Declared MIME types are ignored. */
export async function readPhotoForm(
  reply: FastifyReply,
  fieldName: string,
  maxPhotoCount: number,
): Promise<PhotoForm> {
  const { request } = reply;
  const readFile = createFileReader(reply);
  const photos: Buffer[] = [];
  const fields = new URLSearchParams();
  try {
    const limits = { ...FIELD_LIMITS, files: maxPhotoCount, fileSize: MAX_PHOTO_BYTES };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields.append(part.fieldname, String(part.value));
      else if (part.fieldname === fieldName) photos.push(await readFile(part));
      else throw new ApiError('invalid_request', `a file must be in the field ${fieldName}`);
    }
  } catch (error) {
    // A client that is still sending reads the response only after the rest of its body is consumed.
    request.raw.unpipe().resume();
    throw convertMultipartError(error, request.server, maxPhotoCount);
  }

  const [firstPhoto, ...otherPhotos] = photos;
  if (!firstPhoto) throw new ApiError('invalid_request', `${fieldName} must hold at least one file`);
  return { photos: [firstPhoto, ...otherPhotos], fields };
}
