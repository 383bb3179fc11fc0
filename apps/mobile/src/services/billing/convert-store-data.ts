import type { PlanPeriod } from '@meal-logging/domain/billing';
import { finishTransaction, type Product, type ProductSubscription, type Purchase } from 'expo-iap';
import type { Plan, StorePurchase } from './billing';

/** Play Billing's RecurrenceMode.INFINITE_RECURRING. */
const INFINITE_RECURRENCE_MODE = 1;
const MICROS_PER_UNIT = 1_000_000;

export function convertProduct(product: Product | ProductSubscription, period: PlanPeriod): Plan | null {
  const { description, displayPrice, price = null } = product;
  if (product.platform === 'ios') return { period, description, displayPrice, price };

  // Play's own `displayPrice` can be that of a trial. The base plan is the offer that starts at the renewal price.
  for (const { offerTokenAndroid, pricingPhasesAndroid } of product.subscriptionOffers ?? []) {
    const phase = pricingPhasesAndroid?.pricingPhaseList[0];
    if (!offerTokenAndroid || phase?.recurrenceMode !== INFINITE_RECURRENCE_MODE) continue;
    return {
      period,
      description,
      displayPrice: phase.formattedPrice,
      price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
      offerToken: offerTokenAndroid,
    };
  }
  return null;
}

export function getAccountId(purchase: Purchase): string | null {
  // Swift prints a UUID in upper case.
  if ('appAccountToken' in purchase) return purchase.appAccountToken?.toLowerCase() ?? null;
  return ('obfuscatedAccountIdAndroid' in purchase && purchase.obfuscatedAccountIdAndroid) || null;
}

/** Null for a purchase that is not paid yet. Only a Play purchase records whether it is finished. */
export function convertPurchase(
  purchase: Purchase,
  isFinished: boolean = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true,
): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    token: purchase.purchaseToken,
    accountId: getAccountId(purchase),
    isFinished,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}
