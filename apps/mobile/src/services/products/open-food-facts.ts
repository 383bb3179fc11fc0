import type { ProductLookup } from './product-lookup';

export function createOpenFoodFactsLookup(_baseUrl?: string): ProductLookup {
  return {};
}
