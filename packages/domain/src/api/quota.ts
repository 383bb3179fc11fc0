import { boolean, number, object, type InferType } from 'yup';
import { instantSchema } from '../input/field-schemas.ts';
import { localDateSchema } from '../time/local-date.ts';

const countSchema = number().required().integer().min(0);

export const usageResponseSchema = object({
  date: localDateSchema,
  analyses: countSchema,
  recommendations: countSchema,
  dailyLimit: countSchema,
  resetAt: instantSchema.required(),
  analysisTimeoutMs: countSchema,
});
export type UsageResponse = InferType<typeof usageResponseSchema>;
export type QuotaKind = 'analyses' | 'recommendations';

export const entitlementSchema = object({
  isPremium: boolean().required(),
  premiumExpiresAt: instantSchema.nullable().defined(),
});
export type Entitlement = InferType<typeof entitlementSchema>;
