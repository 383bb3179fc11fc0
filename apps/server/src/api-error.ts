import type { ApiErrorCode } from '@meal-logging/domain';

/** An expected failure. `message` goes to the client; for a 5xx status it is logged too. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
