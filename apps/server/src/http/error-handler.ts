import { API_ERROR_STATUSES } from '@meal-logging/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import { convertDatabaseError } from '../database/database-errors.ts';

export const MAX_JSON_BYTES = 1024 * 1024;

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const databaseError = convertDatabaseError(error);
  if (databaseError) return databaseError;

  const { code, statusCode = 500, message = '' } = (error ?? {}) as Partial<FastifyError>;
  if (code === 'ENOSPC' || code === 'EDQUOT') {
    return new ApiError('storage_full', 'the storage volume is full', { cause: error });
  }
  if (statusCode === 413) return new ApiError('payload_too_large', 'the body must be at most 1 MB');
  if (statusCode >= 400 && statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal_error', 'an unexpected error occurred', { cause: error });
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertError(error);
  const { code, message } = apiError;
  const statusCode = API_ERROR_STATUSES[code];
  if (statusCode >= 500)
    request.log[statusCode === 500 ? 'error' : 'warn']({ err: apiError }, 'request failed');
  void reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: { code, message } });
}
