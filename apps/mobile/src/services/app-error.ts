import type { ApiErrorCode } from '@meal-logging/domain';

export type ErrorCode =
  | ApiErrorCode
  | 'offline'
  | 'server_unreachable'
  | 'sign_in_unreachable'
  | 'request_timeout'
  | 'invalid_response'
  | 'canceled'
  | 'storage_failed'
  | 'unexpected';

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }

  /** An AppError keeps its own code; any other error gets `code`. */
  static wrap(error: unknown, code: ErrorCode): AppError {
    return error instanceof AppError ? error : new AppError(code, String(error), error);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
