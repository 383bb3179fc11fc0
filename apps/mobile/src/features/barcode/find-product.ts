import type { Barcode } from '@meal-logging/domain/barcode';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Repositories } from '../../database/repositories';
import type { Product, ProductLookup } from '../../services/products/product-lookup';

/** Recipes change, and Open Food Facts records get corrected. */
const CACHE_MAX_AGE_DAYS = 30;

interface CachedProduct {
  product: Product;
  fetchedAt: string;
}

/** Tries the user's own entry, then the cache, then `productLookup`. An expired entry is used, and refreshed for the next scan. */
export async function findProduct(
  barcode: Barcode,
  productLookup: ProductLookup,
  { records, localValues }: Pick<Repositories, 'records' | 'localValues'>,
  now: Date,
): Promise<{ product: Product | null; isCustomFood: boolean }> {
  const customFood = (await records.list('customFood')).find((food) => food.barcode === barcode.id);
  if (customFood) return { product: { isComplete: true, portion: customFood }, isCustomFood: true };

  const cacheKey = `product:${barcode.id}`;
  async function fetchProduct(): Promise<Product | null> {
    let incompleteProduct: Product | null = null;
    for (const code of barcode.lookupCodes) {
      const product = await productLookup.findProduct(code);
      if (product?.isComplete) {
        await localValues.put(cacheKey, { product, fetchedAt: now.toISOString() } satisfies CachedProduct);
        return product;
      }
      incompleteProduct ??= product;
    }
    return incompleteProduct;
  }

  const cached = await localValues.find<CachedProduct>(cacheKey);
  if (cached && differenceInCalendarDays(now, cached.fetchedAt) > CACHE_MAX_AGE_DAYS) {
    fetchProduct().catch(console.warn);
  }
  return { product: cached?.product ?? (await fetchProduct()), isCustomFood: false };
}
