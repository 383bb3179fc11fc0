import { object, string } from 'yup';

/** Every error code of the HTTP API, with its status. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_image: 400,
  too_many_photos: 400,
  weak_password: 400,
  invalid_code: 400,
  invalid_purchase: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  idempotency_conflict: 409,
  request_in_progress: 409,
  purchase_owned_by_other_account: 409,
  account_deleted: 410,
  payload_too_large: 413,
  image_too_large: 413,
  no_food_found: 422,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  invalid_model_reply: 502,
  model_loading: 503,
  model_busy: 503,
  model_unavailable: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
  store_not_configured: 503,
  store_unavailable: 503,
  model_timeout: 504,
  storage_full: 507,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const errorResponseSchema = object({
  error: object({
    code: string()
      .oneOf(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[])
      .required(),
    message: string().required(),
  }).required(),
}).required();
