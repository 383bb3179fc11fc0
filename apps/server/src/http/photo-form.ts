import { MAX_PHOTO_BYTES } from '@meal-logging/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';

interface PhotoForm {
  photos: [Buffer, ...Buffer[]];
  fields: URLSearchParams;
}

/** A field is truncated at `fieldSize` bytes, which still leaves it too long for its schema. */
const FIELD_LIMITS = { fields: 32, fieldSize: 16 * 1024 };

/** Reads a multipart body with 1 to `maxPhotoCount` files named `fieldName`. Declared MIME types are ignored. */
export async function readPhotoForm(
  request: FastifyRequest,
  fieldName: string,
  maxPhotoCount: number,
): Promise<PhotoForm> {
  const photos: Buffer[] = [];
  const fields = new URLSearchParams();
  try {
    const limits = { ...FIELD_LIMITS, files: maxPhotoCount, fileSize: MAX_PHOTO_BYTES };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields.append(part.fieldname, String(part.value));
      else if (part.fieldname === fieldName) photos.push(await part.toBuffer());
      else throw new ApiError('invalid_request', `a file must be in the field ${fieldName}`);
    }
  } catch (error) {
    // A client that is still sending reads the response only after the rest of its body is consumed.
    request.raw.unpipe().resume();
    throw convertMultipartError(error, request, maxPhotoCount);
  }

  const [firstPhoto, ...otherPhotos] = photos;
  if (!firstPhoto) throw new ApiError('invalid_request', `${fieldName} must hold at least one file`);
  return { photos: [firstPhoto, ...otherPhotos], fields };
}

function convertMultipartError(error: unknown, request: FastifyRequest, maxPhotoCount: number): ApiError {
  const { FilesLimitError, RequestFileTooLargeError } = request.server.multipartErrors;
  if (error instanceof ApiError) return error;
  if (error instanceof FilesLimitError) {
    return new ApiError('too_many_photos', `the photo count must be at most ${maxPhotoCount}`);
  }
  if (error instanceof RequestFileTooLargeError) {
    return new ApiError('image_too_large', `a photo must be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB`);
  }
  return new ApiError('invalid_request', 'the body must be complete multipart/form-data');
}
