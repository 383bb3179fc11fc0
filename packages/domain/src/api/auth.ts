import { object, string, type InferType } from 'yup';
import { uuidSchema } from '../input/field-schemas.ts';

export const emailSchema = string().trim().lowercase().required().email().max(254);
export const newPasswordSchema = string().min(8).max(128);
export const passwordSchema = string().max(128);
export const codeSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .matches(/^\d{6}$/, '${path} must be six digits');
/** An IANA name. Only the server checks that it exists, since Hermes rejects some valid names. */
const timezoneSchema = string().required().max(64);

export const signUpRequestSchema = object({
  email: emailSchema,
  password: newPasswordSchema.required(),
  timezone: timezoneSchema,
});
export const codeRequestSchema = object({ email: emailSchema, timezone: timezoneSchema });
export const verifyCodeRequestSchema = object({
  challengeId: uuidSchema.required(),
  code: codeSchema.required(),
  newPassword: newPasswordSchema,
});
export const signInRequestSchema = object({ email: emailSchema, password: passwordSchema.required() });
export const refreshRequestSchema = object({ timezone: timezoneSchema });
export const deleteAccountRequestSchema = object({
  password: passwordSchema,
  challengeId: uuidSchema,
  code: codeSchema,
}).test('credentials', 'either password, or challengeId and code, is required', (request) =>
  Boolean(request.password || (request.challengeId && request.code)),
);

export const challengeResponseSchema = object({ challengeId: uuidSchema.required() });
export const sessionResponseSchema = object({
  token: string().required(),
  user: object({ id: uuidSchema.required(), email: string().required() }).required(),
});

export type SignUpRequest = InferType<typeof signUpRequestSchema>;
export type CodeRequest = InferType<typeof codeRequestSchema>;
export type VerifyCodeRequest = InferType<typeof verifyCodeRequestSchema>;
export type SignInRequest = InferType<typeof signInRequestSchema>;
export type RefreshRequest = InferType<typeof refreshRequestSchema>;
export type DeleteAccountRequest = InferType<typeof deleteAccountRequestSchema>;
export type ChallengeResponse = InferType<typeof challengeResponseSchema>;
export type SessionResponse = InferType<typeof sessionResponseSchema>;
