import { array, object, string, type InferType } from 'yup';

export const PLAN_PERIODS = ['monthly', 'yearly'] as const;
export type PlanPeriod = (typeof PLAN_PERIODS)[number];

/** Each store must sell an auto-renewing subscription under each of these ids. */
export const PREMIUM_PRODUCT_IDS: Record<PlanPeriod, string> = {
  monthly: 'premium_monthly',
  yearly: 'premium_yearly',
};

export function isPremiumProduct(productId: string | null | undefined): boolean {
  return PLAN_PERIODS.some((period) => PREMIUM_PRODUCT_IDS[period] === productId);
}

export const billingStatusSchema = object({
  /** The stores whose purchases the server can verify. */
  storeNames: array(string().required()).required(),
  /** The store's page for the account's latest subscription. */
  managementUrl: string().nullable().defined(),
  termsUrl: string().nullable().defined(),
  privacyUrl: string().nullable().defined(),
});
export type BillingStatus = InferType<typeof billingStatusSchema>;

/** An App Store token holds three certificates and is about 6,000 characters long. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

export const purchaseRequestSchema = object({
  purchaseToken: string().required().max(MAX_PURCHASE_TOKEN_LENGTH),
}).required();
